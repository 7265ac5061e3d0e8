import { createWatchFeed } from '@unocho/core/watch';
import { create } from 'zustand';
import { services } from '../services';
import { onCountedBeat } from './countAlong/beats';

/** `status` is unavailable, waiting, connected or lost. */
export const useWatch = create(() => ({ status: 'unavailable' }));

const statusAfter = (status, isReachable) => {
  if (isReachable) return 'connected';
  if (status === 'connected' || status === 'lost') return 'lost';
  return isReachable === null ? 'unavailable' : 'waiting';
};

export const checkWatch = async () => {
  const isReachable = await services.watch.isReachable();
  useWatch.setState(({ status }) => ({
    status: statusAfter(status, isReachable),
  }));
};

/** Sends the count to the watch until the result is called. */
export const feedWatch = () =>
  onCountedBeat(createWatchFeed(services.watch.send));
