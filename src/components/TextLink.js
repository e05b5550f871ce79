import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../styles/metrics';
import AppText from './AppText';
import Touchable from './Touchable';

/** A text action with no horizontal padding, which aligns with the text around it. */
const TextLink = ({
  label,
  accessibilityLabel,
  color = 'primaryText',
  onPress,
  style,
}) => (
  <Touchable
    aria-label={accessibilityLabel}
    onPress={() => onPress()}
    style={[styles.link, style]}
  >
    <AppText variant="secondaryStrong" color={color}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.md,
  },
});

export default TextLink;
