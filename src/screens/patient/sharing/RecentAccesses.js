import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import InlineQueryFallback from '../../../components/InlineQueryFallback';
import ListRow from '../../../components/ListRow';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import AccessRow from './AccessRow';

const ENTRY_COUNT = 3;

const RecentAccesses = ({ query }) => {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const entries = query.currentData?.pages[0].items.slice(0, ENTRY_COUNT);

  return (
    <>
      <SectionHeader
        title={t('accessLog.title')}
        action={
          entries?.length !== 0 && {
            label: t('common:actions.seeAll'),
            onPress: () => navigation.navigate('AccessLog'),
          }
        }
      />
      {entries ? (
        <RowGroup>
          {entries.map(entry => (
            <AccessRow key={entry.id} entry={entry} />
          ))}
          {entries.length === 0 && (
            <ListRow
              icon="eye-off-outline"
              title={t('accessLog.emptyTitle')}
              subtitle={t('accessLog.emptyMessage')}
            />
          )}
        </RowGroup>
      ) : (
        <InlineQueryFallback query={query} />
      )}
    </>
  );
};

export default RecentAccesses;
