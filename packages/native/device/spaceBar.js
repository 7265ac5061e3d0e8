// React Native reports no hardware keys on phones.
export const onSpaceBar = () => () => {};
