import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';
import createThemedStyles from '../styles/createThemedStyles';
import useTheme from '../styles/useTheme';
import Card from './Card';

/** An orange card. Its text and icons take the colour `onPrimary`. */
const GradientCard = ({ children, style, ...cardProps }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();

  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.gradient]}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.4">
              <Stop offset="0" stopColor={colors.primary} />
              <Stop offset="1" stopColor={colors.primaryLight} />
            </LinearGradient>
          </Defs>
          <Rect width={1} height={1} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      {children}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden', backgroundColor: colors.primary },
  gradient: { zIndex: -1, pointerEvents: 'none' },
}));

export default GradientCard;
