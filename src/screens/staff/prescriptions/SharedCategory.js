import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../components/Badge';
import ListRow from '../../../components/ListRow';
import SharingBadge from '../../../components/SharingBadge';
import { spacing } from '../../../styles/metrics';
import { getTodayDate } from '../../../utils/dates';
import {
  buildRecordSections,
  HEALTH_CATEGORIES,
} from '../../../utils/healthRecords';
import SharedSection from './SharedSection';

/** `records` is null when the category is not shared. */
const SharedCategory = ({ category, records }) => {
  const { t } = useTranslation('sharing');
  const title = t(`categories.${category}`);
  const sections = buildRecordSections(
    HEALTH_CATEGORIES[category].recordType,
    records ?? [],
    getTodayDate(),
  );

  return (
    <View role="group" aria-label={title} style={styles.category}>
      <ListRow
        accessible
        title={title}
        trailing={
          records?.length === 0 ? (
            <Badge
              tone="info"
              icon="playlist-remove"
              label={t('staff.noneRecorded')}
            />
          ) : (
            <SharingBadge isShared={records !== null} />
          )
        }
      />
      {sections.map(({ key, phase, data }) => (
        <SharedSection key={key} phase={phase} records={data} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  category: { gap: spacing.sm },
});

export default SharedCategory;
