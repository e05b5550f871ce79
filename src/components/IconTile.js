import { StyleSheet, View } from 'react-native';
import { radii } from '../styles/metrics';
import { toneTokens } from '../styles/themes';
import useTheme from '../styles/useTheme';
import Icon from './Icon';

const IconTile = ({ icon, tone = 'neutral', size = 44, style }) => {
  const { tones } = useTheme();

  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: tones[tone].background },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.55)}
        color={toneTokens[tone].foreground}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
});

export default IconTile;
