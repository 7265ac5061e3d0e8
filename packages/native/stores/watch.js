import { createWatchFeed, watchStatusAfter } from '@unocho/core/watch';
import { create } from 'zustand';
import { services } from '../services';
import { onCountedBeat } from './countAlong/beats';

/** `status` is unavailable, waiting, connected or lost. */
export const useWatch = create(() => ({ status: 'unavailable' }));

export const checkWatch = async () => {
  const isReachable = await services.watch.isReachable();
  useWatch.setState(({ status }) => ({
    status: watchStatusAfter(status, isReachable),
  }));
};

/** Sends the count to the watch until the result is called. */
export const feedWatch = () =>
  onCountedBeat(createWatchFeed(services.watch.send));
