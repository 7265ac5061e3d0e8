import { useState } from 'react';
import { TextInput } from 'react-native';
import { useSpoken } from '../hooks/useSpoken';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

const useStyles = themedStyles(({ colors, type }) => ({
  box: {
    paddingLeft: 14,
    paddingRight: 4,
    borderRadius: 12,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  focused: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 13,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
    color: colors.text,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  field: { marginTop: 6 },
}));

export const TextBox = ({ label, leading, trailing, isInvalid, ...props }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setFocused] = useState(false);
  return (
    <Row
      gap={10}
      style={[
        styles.box,
        isInvalid && styles.invalid,
        isFocused && styles.focused,
      ]}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={colors.note}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={2}
        submitBehavior="blurAndSubmit"
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
        {...props}
      />
      {trailing}
    </Row>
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
