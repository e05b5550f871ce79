import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from '../../../components/Badge';
import Divider from '../../../components/Divider';
import ListRow from '../../../components/ListRow';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/metrics';
import { describeRecord } from '../../../utils/healthRecords';

const SYNC_APPEARANCE = {
  waiting: { tone: 'warning', icon: 'cloud-upload-outline' },
  rejected: { tone: 'danger', icon: 'cloud-alert-outline' },
};

/** The rows of a section together look like one card, which a virtualised list cannot wrap them in. */
const RecordRow = ({ record, isFirst, isLast, onPress }) => {
  const { t } = useTranslation('health');
  const styles = useStyles();
  const { syncStatus } = record;

  return (
    <View
      style={[styles.frame, isFirst && styles.first, isLast && styles.last]}
    >
      {!isFirst && <Divider />}
      <ListRow
        {...describeRecord(record)}
        trailing={
          syncStatus && (
            <Badge
              {...SYNC_APPEARANCE[syncStatus]}
              label={t(`syncStatuses.${syncStatus}`)}
            />
          )
        }
        onPress={onPress}
        style={styles.row}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    marginBottom: spacing.md,
    paddingBottom: spacing.xs,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { paddingVertical: spacing.md },
}));

export default RecordRow;
