export const endsDoublePress = ({ detail }) => detail === 2;
