import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import createThemedStyles from '../../../styles/createThemedStyles';
import { countDoses } from '../../../utils/doses';

const BAR_HEIGHT = 6;

const DayProgress = ({ doses }) => {
  const { t } = useTranslation('doses');
  const styles = useStyles();
  const takenCount = countDoses(doses, 'taken');
  const pendingCount = countDoses(doses, 'pending');
  const isComplete = pendingCount === 0;

  return (
    <Card>
      <ListRow
        icon={isComplete ? 'check-all' : 'pill'}
        tone={isComplete ? 'success' : 'primary'}
        title={t('progress', { count: takenCount, total: doses.length })}
        subtitle={
          isComplete ? t('complete') : t('remaining', { count: pendingCount })
        }
      />
      <View aria-hidden style={styles.bar}>
        {['taken', 'skipped', 'pending'].map(status => (
          <View
            key={status}
            style={[styles[status], { flexGrow: countDoses(doses, status) }]}
          />
        ))}
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    height: BAR_HEIGHT,
    overflow: 'hidden',
    borderRadius: BAR_HEIGHT / 2,
  },
  taken: { backgroundColor: colors.success },
  skipped: { backgroundColor: colors.inputBorder },
  pending: { backgroundColor: colors.border },
}));

export default DayProgress;
