// React Native reports no wheel on phones.
export const onWheel = () => () => {};
