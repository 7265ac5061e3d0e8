import { createStyle } from '@gluestack-style/react';
import { config } from '@gluestack-ui/config';
import { PILL } from './theme';

const WHOLE_WINDOW = { width: '100%', height: '100%' };

/**
 * Only what Unocho draws: a switch or a text field copies this whole object each
 * time it renders. Colours come from `useTheme`, since some screens are always dark.
 */
export const gluestackConfig = {
  aliases: {},
  tokens: {},
  plugins: config.plugins,
  components: {
    Actionsheet: createStyle({
      ...WHOLE_WINDOW,
      _web: { pointerEvents: 'none' },
    }),
    ActionsheetContent: createStyle({
      alignItems: 'center',
      paddingVertical: 8,
      borderTopLeftRadius: 24,
      borderTopRightRadius: 24,
      _web: { userSelect: 'none', pointerEvents: 'auto' },
    }),
    ActionsheetIndicatorWrapper: createStyle({
      width: '100%',
      paddingVertical: 4,
      alignItems: 'center',
    }),
    ActionsheetDragIndicator: createStyle({
      width: 64,
      height: 4,
      borderRadius: PILL,
    }),
    AlertDialog: createStyle({
      ...WHOLE_WINDOW,
      alignItems: 'center',
      justifyContent: 'center',
    }),
    AlertDialogContent: createStyle({
      overflow: 'hidden',
      ':initial': { scale: 0.9, opacity: 0 },
      ':animate': { scale: 1, opacity: 1 },
      ':transition': { type: 'timing', duration: 150 },
    }),
    Input: createStyle({
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: 14,
      paddingRight: 4,
      borderRadius: 12,
      borderWidth: 1,
    }),
    InputField: createStyle({
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingVertical: 13,
      // The box around it shows the focus.
      _web: { outlineStyle: 'none' },
    }),
    Progress: createStyle({
      flex: 1,
      overflow: 'hidden',
      borderRadius: PILL,
    }),
  },
};
