import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/metrics';

const RewardRow = ({ reward: { title, costPoints }, points, onRedeem }) => {
  const { t } = useTranslation('loyalty');
  const styles = useStyles();
  const cost = t('points', { count: costPoints });

  if (points >= costPoints) {
    return (
      <ListRow
        icon="gift-outline"
        tone="success"
        title={title}
        subtitle={cost}
        trailing={
          <Button
            variant="tinted"
            size="compact"
            label={t('redeem.action')}
            accessibilityLabel={t('redeem.label', { title })}
            onPress={onRedeem}
          />
        }
      />
    );
  }

  return (
    <View style={styles.row}>
      <ListRow
        icon="gift-outline"
        title={title}
        subtitle={t('rewards.remaining', {
          cost,
          missingPoints: costPoints - points,
        })}
      />
      <View aria-hidden style={styles.track}>
        <View
          style={[
            styles.progress,
            { width: `${(100 * Math.max(points, 0)) / costPoints}%` },
          ]}
        />
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  row: { gap: spacing.sm, paddingBottom: spacing.xs },
  track: {
    overflow: 'hidden',
    borderRadius: radii.badge,
    backgroundColor: colors.border,
  },
  progress: { height: 6, backgroundColor: colors.primary },
}));

export default RewardRow;
