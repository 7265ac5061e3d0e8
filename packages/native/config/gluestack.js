import { config } from '@gluestack-ui/config';
import { ROSE } from './theme';

const { components, tokens } = config;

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
    ActionsheetContent: {
      ...components.ActionsheetContent,
      // Its own height, 100%, fills the whole window on web.
      theme: { ...components.ActionsheetContent.theme, h: 'auto' },
    },
  },
};
