import { useTranslation } from 'react-i18next';

import { usePageAccessLogInfiniteQuery } from '../../../api/sharing';
import AppText from '../../../components/AppText';
import Banner from '../../../components/Banner';
import ListRow from '../../../components/ListRow';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import RowGroup from '../../../components/RowGroup';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useConsentsQuery from '../../../hooks/useConsentsQuery';
import ConsentCard from './ConsentCard';
import RecentAccesses from './RecentAccesses';
import useSharingPharmacies from './useSharingPharmacies';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';

/** `route.params.pharmacy` comes first, whether or not the user has dealt with it yet. */
const SharingScreen = ({ navigation, route }) => {
  const { t } = useTranslation('sharing');
  const query = useConsentsQuery();
  const accessLogQuery = usePageAccessLogInfiniteQuery();
  const pharmacies = useSharingPharmacies(
    route.params?.pharmacy,
    query.currentData,
  );

  return (
    <ScrollScreen
      // A newly chosen pharmacy is at the top, so the scroll position starts again.
      key={route.params?.pharmacy?.id}
      header={<ScreenHeader title={t('title')} />}
      onRefresh={() => Promise.all([query.refetch(), accessLogQuery.refetch()])}
    >
      <OfflineNotice query={query} />
      <QueryBoundary
        query={query}
        skeleton={<GroupSkeleton rowCount={3} hasBadge />}
      >
        {consents => (
          <>
            <AppText color="textMuted">{t('introduction')}</AppText>
            {pharmacies.length === 0 && (
              <Banner
                tone="success"
                icon="lock-outline"
                title={t('nothingShared.title')}
                message={t('nothingShared.message')}
              />
            )}
            {pharmacies.map(pharmacy => (
              <ConsentCard
                key={pharmacy.id}
                pharmacy={pharmacy}
                consents={consents}
              />
            ))}
            <RowGroup>
              <ListRow
                icon="store-plus-outline"
                tone="primary"
                title={t('choosePharmacy')}
                onPress={() =>
                  navigation.navigate('PharmacyPicker', {
                    returnRoute: 'Sharing',
                  })
                }
              />
              <ListRow
                icon="history"
                title={t('history.title')}
                onPress={() => navigation.navigate('ConsentHistory')}
              />
            </RowGroup>
            <RecentAccesses query={accessLogQuery} />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default SharingScreen;
