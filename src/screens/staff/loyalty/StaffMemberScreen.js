import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetMemberAccountQuery,
  usePageMemberEventsInfiniteQuery,
} from '../../../api/loyalty';
import LoyaltyHistory from '../../../components/loyalty/LoyaltyHistory';
import QueryFallback from '../../../components/QueryFallback';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import { getQueryData } from '../../../utils/queries';
import PurchaseForm from './PurchaseForm';
import VoidSheet from './VoidSheet';
import RowSkeleton from '../../../components/skeletons/RowSkeleton';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';
import Skeleton from '../../../components/Skeleton';
import Card from '../../../components/Card';

const SKELETON = (
  <>
    <Card>
      <RowSkeleton leading="avatar" />
      <Skeleton height={56} />
      <Skeleton height={56} />
    </Card>
    <GroupSkeleton leading={null} hasBadge />
  </>
);

const StaffMemberScreen = ({ route }) => {
  const { accountId } = route.params;
  const { t } = useTranslation('loyalty');
  const accountQuery = useGetMemberAccountQuery({ accountId });
  const eventsQuery = usePageMemberEventsInfiniteQuery({ accountId });
  const [purchaseToVoid, setPurchaseToVoid] = useState(null);
  const account = getQueryData(accountQuery);
  const header = <ScreenHeader title={t('purchase.title')} />;

  if (!account) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={accountQuery} skeleton={SKELETON} />
      </ScrollScreen>
    );
  }

  return (
    <Screen header={header}>
      <LoyaltyHistory query={eventsQuery} onVoid={setPurchaseToVoid}>
        <PurchaseForm account={account} />
      </LoyaltyHistory>
      <VoidSheet
        account={account}
        purchase={purchaseToVoid}
        onClose={() => setPurchaseToVoid(null)}
      />
    </Screen>
  );
};

export default StaffMemberScreen;
