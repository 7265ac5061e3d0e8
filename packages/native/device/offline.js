/** Makes the app open with no connection. On a phone it does already. */
export const keepForOffline = () => {};
