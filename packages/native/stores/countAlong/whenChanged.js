import { shallow } from 'zustand/shallow';
import { useProfile } from '../profile';
import { useCountAlong } from './state';

/** Like useEffect, for the session and the profile. Returns its own stop. */
export const whenChanged = (dependenciesOf, effect) => {
  let dependencies;
  let cleanUp;
  const check = () => {
    const next = dependenciesOf(
      useCountAlong.getState(),
      useProfile.getState(),
    );
    if (shallow(dependencies, next)) return;
    dependencies = next;
    const previous = cleanUp;
    cleanUp = undefined;
    previous?.();
    cleanUp = effect(useCountAlong.getState(), useProfile.getState());
  };
  const stops = [useCountAlong.subscribe(check), useProfile.subscribe(check)];
  check();
  return () => [...stops, cleanUp].forEach((stop) => stop?.());
};

/** Keeps `effect(session)` going for as long as `isOn(session)`. */
export const whileTrue = (isOn, effect) =>
  whenChanged(isOn, (session) => (isOn(session) ? effect(session) : undefined));
