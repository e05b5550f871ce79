import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import IconTile from '../../../components/IconTile';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import TabHeader from '../../../components/TabHeader';
import useFavouritePharmacy from '../../../hooks/useFavouritePharmacy';
import ThreadCard from '../../common/messaging/ThreadCard';
import useThreadsQuery from './useThreadsQuery';
import HeaderButton from '../../../components/HeaderButton';
import ListSkeleton from '../../../components/ListSkeleton';

const ThreadListScreen = ({ navigation }) => {
  const { t } = useTranslation('messaging');
  const query = useThreadsQuery();
  const favourite = useFavouritePharmacy();
  const openDirectory = () => navigation.navigate('Pharmacies');
  const openThread = pharmacyId =>
    navigation.navigate('Thread', { pharmacyId });

  const renderThread = ({ item: thread }) => (
    <ThreadCard
      thread={thread}
      leading={<IconTile icon="hospital-box-outline" tone="success" />}
      title={thread.pharmacyName}
      ownSideName={!thread.isLastFromStaff && t('list.you')}
      onPress={() => openThread(thread.pharmacyId)}
    />
  );

  return (
    <Screen
      header={
        <TabHeader
          title={t('title')}
          actions={
            query.currentData?.length > 0 && (
              <HeaderButton
                variant="tinted"
                icon="plus"
                label={t('list.new')}
                onPress={openDirectory}
              />
            )
          }
        />
      }
    >
      <PagedList
        query={query}
        skeleton={<ListSkeleton rowCount={2} lineCount={2} />}
        items={query.currentData}
        renderItem={renderThread}
        header={<OfflineNotice query={query} />}
        empty={
          <EmptyState
            illustration={<SpotIllustration icon="message-text-outline" />}
            title={t('list.empty.title')}
            message={t('list.empty.message')}
            action={
              favourite
                ? {
                    label: t('list.empty.writeFavourite'),
                    icon: 'message-text-outline',
                    onPress: () => openThread(favourite.id),
                  }
                : {
                    label: t('list.empty.findPharmacy'),
                    icon: 'map-marker-outline',
                    onPress: openDirectory,
                  }
            }
          />
        }
      />
    </Screen>
  );
};

export default ThreadListScreen;
