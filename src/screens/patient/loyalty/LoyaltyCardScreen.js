import { useTranslation } from 'react-i18next';

import OfflineNotice from '../../../components/OfflineNotice';
import QueryFallback from '../../../components/QueryFallback';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useLoyaltyCardsQuery from '../../../hooks/useLoyaltyCardsQuery';
import usePharmacyQuery from '../../../hooks/usePharmacyQuery';
import JoinInvitation from './JoinInvitation';
import Membership from './Membership';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';
import MemberCardSkeleton from './MemberCardSkeleton';

const SKELETON = (
  <>
    <MemberCardSkeleton />
    <GroupSkeleton rowCount={2} hasBadge />
  </>
);

const LoyaltyCardScreen = ({ route }) => {
  const { t } = useTranslation('loyalty');
  const cardsQuery = useLoyaltyCardsQuery();
  const pharmacyQuery = usePharmacyQuery(route.params.pharmacyId);
  const card = cardsQuery.currentData?.find(
    ({ pharmacyId }) => pharmacyId === route.params.pharmacyId,
  );
  const pendingQuery = [cardsQuery, pharmacyQuery].find(
    query => !query.currentData,
  );
  const header = <ScreenHeader title={t('title')} />;

  if (!card && pendingQuery) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={pendingQuery} skeleton={SKELETON} />
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      {card ? (
        <Membership card={card} notice={<OfflineNotice query={cardsQuery} />} />
      ) : (
        <JoinInvitation
          pharmacy={pharmacyQuery.currentData}
          isLoading={cardsQuery.isFetching}
        />
      )}
    </Screen>
  );
};

export default LoyaltyCardScreen;
