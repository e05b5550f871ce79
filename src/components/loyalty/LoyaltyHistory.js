import { useTranslation } from 'react-i18next';

import Banner from '../Banner';
import PagedList from '../PagedList';
import SectionHeader from '../SectionHeader';
import LoyaltyEventRow from './LoyaltyEventRow';
import GroupSkeleton from '../skeletons/GroupSkeleton';

/** The events of an infinite `query`, under `children`. */
const LoyaltyHistory = ({ query, onVoid, children }) => {
  const { t } = useTranslation('loyalty');

  return (
    <PagedList
      query={query}
      skeleton={<GroupSkeleton rowCount={3} leading={null} hasBadge />}
      header={
        <>
          {children}
          <SectionHeader title={t('history.title')} />
        </>
      }
      isGrouped
      isSecondary
      renderItem={({ item }) => (
        <LoyaltyEventRow event={item} onVoid={onVoid} />
      )}
      empty={
        <Banner tone="neutral" icon="history" message={t('history.empty')} />
      }
    />
  );
};

export default LoyaltyHistory;
