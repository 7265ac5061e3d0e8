import { PILL, TOUCH } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const useStyles = themedStyles(({ colors }) => ({
  round: { borderRadius: PILL, alignItems: 'center', justifyContent: 'center' },
  solid: { backgroundColor: colors.button },
}));

export const IconButton = ({
  icon,
  tone,
  size = TOUCH,
  isSolid,
  isIconFilled,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable
      style={[
        styles.round,
        isSolid && styles.solid,
        { width: size, height: size },
      ]}
      {...props}>
      <Icon
        as={icon}
        tone={isSolid ? 'onColor' : tone}
        size={24}
        isFilled={isIconFilled}
      />
    </Touchable>
  );
};

export const HeaderAction = (props) => <IconButton tone="onColor" {...props} />;
