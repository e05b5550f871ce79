import { StyleSheet, View } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { toneTokens } from '../../styles/themes';
import useTheme from '../../styles/useTheme';
import Icon from '../Icon';
import IllustrationCanvas from './IllustrationCanvas';
import LogoShape from './LogoShape';
import SparkleShape from './SparkleShape';
import useIllustrationSize from './useIllustrationSize';

const CARD_FRAME = { x: 52, y: 42, width: 88, height: 108, rx: 14 };

/** A general-purpose illustration: `icon` on a stack of cards. */
const SpotIllustration = ({ icon, tone = 'primary' }) => {
  const { colors, tones } = useTheme();
  const size = useIllustrationSize();
  const accentColor =
    tone === 'primary' ? colors.primary : tones[tone].foreground;

  return (
    <View style={{ width: size, height: size }}>
      <IllustrationCanvas tone={tone}>
        <G fill={accentColor}>
          <Rect {...CARD_FRAME} opacity={0.3} transform="rotate(-12 96 124)" />
          <Rect {...CARD_FRAME} opacity={0.15} transform="rotate(9 96 124)" />
          <Circle cx={26} cy={116} r={3.5} opacity={0.6} />
          <Circle cx={169} cy={96} r={3} opacity={0.6} />
        </G>
        <Rect {...CARD_FRAME} fill={colors.surface} />
        <Path
          d="M72 121h48M81 132h30"
          stroke={colors.border}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <SparkleShape
          fill={accentColor}
          transform="translate(66 25) scale(0.75)"
        />
        <LogoShape transform="translate(140 144) scale(0.36)" />
      </IllustrationCanvas>
      <View style={[StyleSheet.absoluteFill, styles.icon]}>
        <Icon
          name={icon}
          size={size * 0.27}
          color={toneTokens[tone].foreground}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  icon: { bottom: '15%', alignItems: 'center', justifyContent: 'center' },
});

export default SpotIllustration;
