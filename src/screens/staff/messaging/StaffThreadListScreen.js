import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCountStaffThreadsQuery,
  usePageStaffThreadsInfiniteQuery,
} from '../../../api/messaging';
import Avatar from '../../../components/Avatar';
import Badge from '../../../components/Badge';
import EmptyState from '../../../components/EmptyState';
import DebouncedSearchField from '../../../components/form/DebouncedSearchField';
import IconButton from '../../../components/IconButton';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';
import UnderlineTabs from '../../../components/UnderlineTabs';
import { formatPatientName } from '../../../utils/messages';
import ThreadCard from '../../common/messaging/ThreadCard';
import ListSkeleton from '../../../components/ListSkeleton';

const StaffThreadListScreen = ({ navigation }) => {
  const { t } = useTranslation('messaging');
  const [filter, setFilter] = useState('all');
  const [search, setSearch] = useState('');
  const { data: counts } = useCountStaffThreadsQuery();
  const query = usePageStaffThreadsInfiniteQuery({
    needsReply: filter === 'needsReply',
    search,
  });
  const emptyKey = search
    ? 'staffPrescriptions:inbox.noMatch'
    : `staff.empty.${filter}`;

  const renderThread = ({ item: thread }) => (
    <ThreadCard
      thread={thread}
      leading={<Avatar {...thread.patientName} />}
      title={formatPatientName(thread)}
      ownSideName={thread.isLastFromStaff && t('staff.team')}
      badge={
        thread.needsReply && (
          <Badge
            tone="warning"
            icon="reply-outline"
            label={t('staff.needsReply')}
          />
        )
      }
      onPress={() =>
        navigation.navigate('StaffThread', { threadId: thread.id })
      }
    />
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          subtitle={t('staff.sharedWithTeam')}
          actions={
            <IconButton
              icon="text-box-edit-outline"
              label={t('savedReplies.title')}
              onPress={() => navigation.navigate('SavedReplies')}
            />
          }
        >
          <UnderlineTabs
            options={[
              { value: 'all', label: t('staff.all') },
              {
                value: 'needsReply',
                label: t('staff.needsReply'),
                count: counts?.needsReply,
              },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </TabHeader>
      }
    >
      <PagedList
        query={query}
        skeleton={<ListSkeleton leading="avatar" lineCount={2} />}
        renderItem={renderThread}
        header={
          <>
            <DebouncedSearchField
              placeholder={t('staffPrescriptions:inbox.search')}
              onSearch={setSearch}
            />
            <OfflineNotice query={query} />
          </>
        }
        empty={
          <EmptyState
            illustration={
              <SpotIllustration
                icon={
                  search ? 'account-search-outline' : 'message-check-outline'
                }
              />
            }
            title={t(`${emptyKey}.title`)}
            message={t(`${emptyKey}.message`)}
          />
        }
      />
    </Screen>
  );
};

export default StaffThreadListScreen;
