import { useWindowDimensions } from 'react-native';
import useFontScale from '../hooks/useFontScale';
import createThemedStyles from '../styles/createThemedStyles';
import { radii } from '../styles/metrics';
import Button from './Button';
import IconButton from './IconButton';

// Window widths, at normal text size, below which a label leaves the title too little room.
const MIN_WIDTH_WHEN_ALONE = 300;
const MIN_WIDTH_WHEN_PAIRED = 360;

/** An action of a TabHeader, which shrinks to its icon when space is short. `isPaired` means that it has a neighbour. */
const HeaderButton = ({
  variant = 'primary',
  isPaired = false,
  icon,
  ...buttonProps
}) => {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { fontScale } = useFontScale();
  const isPrimary = variant === 'primary';
  const minWidth = isPaired ? MIN_WIDTH_WHEN_PAIRED : MIN_WIDTH_WHEN_ALONE;

  return width / fontScale >= minWidth ? (
    <Button
      variant={variant}
      size="compact"
      icon={(isPrimary || !isPaired) && icon}
      {...buttonProps}
    />
  ) : (
    <IconButton
      icon={icon}
      color={isPrimary ? 'onPrimary' : 'primaryText'}
      style={[styles.square, styles[variant]]}
      {...buttonProps}
    />
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  square: { borderRadius: radii.compact },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: colors.primaryTint },
}));

export default HeaderButton;
