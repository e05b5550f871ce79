import { useTranslation } from 'react-i18next';

import { usePageSessionsInfiniteQuery } from '../../../api/account';
import Banner from '../../../components/Banner';
import ListSkeleton from '../../../components/ListSkeleton';
import OfflineNotice from '../../../components/OfflineNotice';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import DeviceCard from './DeviceCard';

const renderCard = ({ item }) => <DeviceCard session={item} />;

/** Has no empty state: the list always holds this phone. */
const DevicesScreen = () => {
  const { t } = useTranslation('account');
  const query = usePageSessionsInfiniteQuery(
    {},
    { refetchOnMountOrArgChange: true },
  );

  return (
    <Screen header={<ScreenHeader title={t('devices.title')} />}>
      <PagedList
        query={query}
        renderItem={renderCard}
        skeleton={<ListSkeleton rowCount={2} hasBadge />}
        header={
          <>
            <OfflineNotice query={query} />
            <Banner icon="shield-check-outline" message={t('devices.advice')} />
          </>
        }
      />
    </Screen>
  );
};

export default DevicesScreen;
