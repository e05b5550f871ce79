import { StyleSheet, View } from 'react-native';
import { radii } from '../styles/metrics';
import { toneTokens } from '../styles/themes';
import useTheme from '../styles/useTheme';
import { formatFullName, formatInitials } from '../utils/names';
import AppText from './AppText';
import Icon from './Icon';

const AVATAR_TONES = ['info', 'success', 'warning', 'primary'];

const selectTone = colorKey => {
  const checksum = Array.from(colorKey).reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length];
};

/** Initials on a colour that is stable for `colorKey`, unless `tone` sets it. */
const Avatar = ({ firstName, lastName, colorKey, tone, size = 44 }) => {
  const { colors } = useTheme();
  const person = { firstName, lastName };
  const initials = formatInitials(person);
  const { foreground, background } =
    toneTokens[tone ?? selectTone(colorKey ?? formatFullName(person))];

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      {initials ? (
        <AppText
          variant="title"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="account-outline" size={size * 0.55} color={foreground} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

export default Avatar;
