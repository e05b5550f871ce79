import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import ListRow from '../../../components/ListRow';
import ProgressBar from '../../../components/ProgressBar';
import { spacing } from '../../../styles/metrics';

const RewardRow = ({ reward: { title, costPoints }, points, onRedeem }) => {
  const { t } = useTranslation('loyalty');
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
      <ProgressBar percent={(100 * Math.max(points, 0)) / costPoints} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingBottom: spacing.xs },
});

export default RewardRow;
