import { useTranslation } from 'react-i18next';

import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useLoyaltyCardsQuery from '../../../hooks/useLoyaltyCardsQuery';
import MemberCard from './MemberCard';
import MemberCardSkeleton from './MemberCardSkeleton';

const LoyaltyCardListScreen = ({ navigation }) => {
  const { t } = useTranslation('loyalty');
  const query = useLoyaltyCardsQuery();

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('list.title')} />}
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <QueryBoundary query={query} skeleton={<MemberCardSkeleton />}>
        {cards =>
          cards.length > 0 ? (
            cards.map(card => (
              <MemberCard
                key={card.id}
                card={card}
                onPress={() =>
                  navigation.navigate('LoyaltyCard', {
                    pharmacyId: card.pharmacyId,
                  })
                }
              />
            ))
          ) : (
            <EmptyState
              illustration={
                <SpotIllustration icon="star-four-points-outline" />
              }
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={{
                label: t('reservations:empty.action'),
                onPress: () =>
                  navigation.popTo('PatientTabs', { screen: 'Pharmacies' }),
              }}
            />
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default LoyaltyCardListScreen;
