import { Input, InputField } from '@gluestack-ui/themed';
import { useSpoken } from '../hooks/useSpoken';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Column } from './Layout';

const useStyles = themedStyles(({ colors, type }) => ({
  input: {
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
  },
  field: { marginTop: 6 },
}));

const boxIn = ({ line, card, danger, accent }) => ({
  borderColor: line,
  backgroundColor: card,
  ':invalid': { borderColor: danger },
  ':focus': { borderColor: accent, boxShadow: `inset 0 0 0 1px ${accent}` },
});

export const TextBox = ({ label, leading, trailing, isInvalid, ...props }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Input isInvalid={isInvalid} sx={boxIn(colors)}>
      {leading}
      <InputField
        aria-label={label}
        placeholderTextColor={colors.note}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        submitBehavior="blurAndSubmit"
        style={styles.input}
        {...props}
      />
      {trailing}
    </Input>
  );
};

/** A text box under its label, with its error or its hint beneath. */
export const TextField = ({ label, error, hint, ...props }) => {
  const styles = useStyles();
  useSpoken(error);
  return (
    <Column gap={6} style={styles.field}>
      <AppText aria-hidden variant="capitals" tone="note">
        {label}
      </AppText>
      <TextBox label={label} isInvalid={Boolean(error)} {...props} />
      {error || hint ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="note"
          tone={error ? 'danger' : 'note'}>
          {error || hint}
        </AppText>
      ) : null}
    </Column>
  );
};
