import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';

import AppRefreshControl from '../../../components/AppRefreshControl';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import QueryFallback from '../../../components/QueryFallback';
import SectionHeader from '../../../components/SectionHeader';
import useNow from '../../../hooks/useNow';
import { spacing } from '../../../styles/metrics';
import { getCalendarDate } from '../../../utils/dates';
import {
  buildRecordSections,
  HEALTH_CATEGORIES,
} from '../../../utils/healthRecords';
import RecordRow from './RecordRow';
import TrendCard from './TrendCard';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';

/** The records of one `profile` and `category`. `onOpenForm` gets a record's id, or none to add one. */
const RecordList = ({ query, category, profile, header, onOpenForm }) => {
  const { t } = useTranslation('health');
  const { recordType, icon, tone } = HEALTH_CATEGORIES[category];
  const today = getCalendarDate(useNow());
  const records = query.currentData;
  const sections = useMemo(() => {
    const isListed = record =>
      record.type === recordType && record.profileId === profile.id;
    return buildRecordSections(
      recordType,
      records?.filter(isListed) ?? [],
      today,
    );
  }, [records, recordType, profile, today]);

  return (
    <SectionList
      sections={sections}
      renderItem={({ item, index, section }) => (
        <RecordRow
          record={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          onPress={() => onOpenForm(item.id)}
        />
      )}
      renderSectionHeader={({ section: { phase } }) =>
        phase ? (
          <SectionHeader
            title={t(`phases.${phase}`)}
            style={styles.sectionHeader}
          />
        ) : null
      }
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {category === 'health' && sections.length > 0 && (
            <TrendCard entries={sections[0].data} />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={styles.fallback}>
          {records ? (
            <EmptyState
              illustration={<SpotIllustration icon={icon} tone={tone} />}
              title={t(`${recordType}.emptyTitle`)}
              message={t(`${recordType}.emptyMessage`)}
              action={{
                label: t(`${recordType}.add`),
                variant: 'tinted',
                icon: 'plus',
                onPress: () => onOpenForm(),
              }}
            />
          ) : (
            <QueryFallback
              query={query}
              skeleton={<GroupSkeleton rowCount={3} lineCount={2} />}
            />
          )}
        </View>
      }
      refreshControl={<AppRefreshControl onRefresh={query.refetch} />}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg },
  header: { gap: spacing.md, marginBottom: spacing.md },
  sectionHeader: { marginBottom: spacing.sm },
  fallback: { flexGrow: 1 },
});

export default RecordList;
