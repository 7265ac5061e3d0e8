const channel = new BroadcastChannel('unocho');

export const HAS_OTHER_TABS = true;

export const tellOtherTabs = (topic) => channel.postMessage(topic);

export const hearOtherTabs = (topic, listener) =>
  channel.addEventListener('message', ({ data }) => {
    if (data === topic) listener();
  });
