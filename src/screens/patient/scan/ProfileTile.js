import { View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import ProfileAvatar from '../../../components/profiles/ProfileAvatar';
import Touchable from '../../../components/Touchable';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/metrics';
import useFontScale from '../../../hooks/useFontScale';

/** A radio button for `profile` or, with `icon` instead, a plain button. */
const ProfileTile = ({ profile, icon, label, isSelected, onPress }) => {
  const styles = useStyles();

  const { isLargeText } = useFontScale();
  return (
    <View style={[styles.cell, isLargeText && styles.wideCell]}>
      <Touchable
        role={profile ? 'radio' : 'button'}
        aria-checked={isSelected}
        aria-label={label}
        onPress={onPress}
        style={[styles.tile, isSelected && styles.selectedTile]}
      >
        {profile ? (
          <ProfileAvatar profile={profile} />
        ) : (
          <View style={styles.iconCircle}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
        <AppText variant="secondaryStrong" numberOfLines={1}>
          {label}
        </AppText>
      </Touchable>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { minWidth: '25%', maxWidth: '50%', padding: spacing.xs },
  wideCell: { minWidth: '50%' },
  tile: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.border,
  },
  selectedTile: {
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryTint,
  },
  iconCircle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 22,
    backgroundColor: colors.neutralTint,
  },
}));

export default ProfileTile;
