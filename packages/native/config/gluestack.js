import { config } from '@gluestack-ui/config';
import { ROSE } from './theme';

const { components, tokens } = config;

const restyled = (name, theme) => ({
  [name]: {
    ...components[name],
    theme: { ...components[name].theme, ...theme },
  },
});

// The backdrop's first frame is what answers the press, so it must show.
const DIMS_AT_ONCE = { ':initial': { opacity: 0.25 } };

export const gluestackConfig = {
  ...config,
  tokens: {
    ...tokens,
    colors: {
      ...tokens.colors,
      primary300: ROSE[300],
      primary400: ROSE[400],
      primary500: ROSE[600],
      primary600: ROSE[600],
      primary700: ROSE[700],
    },
  },
  components: {
    ...components,
    // Its own height, 100%, fills the whole window on web.
    ...restyled('ActionsheetContent', { h: 'auto' }),
    ...restyled('ActionsheetBackdrop', DIMS_AT_ONCE),
    ...restyled('AlertDialogBackdrop', DIMS_AT_ONCE),
  },
};
