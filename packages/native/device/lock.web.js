// A Web Lock holds across tabs, which share their files.
export const withLock = (name, job) =>
  navigator.locks.request(`unocho/${name}`, job);
