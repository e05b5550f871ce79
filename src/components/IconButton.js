import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes } from '../styles/metrics';
import CountBadge from './CountBadge';
import Icon from './Icon';
import Touchable from './Touchable';

const IconButton = ({
  icon,
  label,
  color = 'text',
  badgeCount,
  disabled,
  style,
  ...touchableProps
}) => {
  const { t } = useTranslation();

  return (
    <Touchable
      aria-label={
        badgeCount ? t('labelWithCount', { label, count: badgeCount }) : label
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      disabled={disabled}
      style={[styles.button, disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color} />
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: 3, right: 2 },
});

export default IconButton;
