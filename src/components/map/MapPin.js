import { View } from 'react-native';

import { illustrationColors } from '../../styles/colors';
import createThemedStyles from '../../styles/createThemedStyles';
import { radii, sizes } from '../../styles/metrics';
import AppText from '../AppText';
import Icon from '../Icon';

/** One pharmacy, or a cluster of `count`. Like the tiles, it is the same in both themes. */
const MapPin = ({ count, isMuted, isSelected }) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'white';

  return (
    <View style={styles.target}>
      {count ? (
        <View
          style={[styles.disc, styles.cluster, isSelected && styles.selected]}
        >
          <AppText
            variant="secondaryStrong"
            color={color}
            allowFontScaling={false}
          >
            {count}
          </AppText>
        </View>
      ) : (
        <View
          style={[
            styles.disc,
            isMuted && styles.muted,
            isSelected && styles.selected,
          ]}
        >
          <Icon name="plus-thick" size={isSelected ? 24 : 18} color={color} />
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.white,
    backgroundColor: illustrationColors.green,
  },
  cluster: { width: 40, height: 40, borderWidth: 3 },
  muted: { backgroundColor: illustrationColors.ink },
  selected: {
    width: 42,
    height: 42,
    borderWidth: 3,
    backgroundColor: colors.primary,
  },
}));

export default MapPin;
