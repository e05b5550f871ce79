import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useListAllRewardsQuery,
  usePageLoyaltyEventsInfiniteQuery,
} from '../../../api/loyalty';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import ListRow from '../../../components/ListRow';
import LoyaltyHistory from '../../../components/loyalty/LoyaltyHistory';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import useAnnouncement from '../../../hooks/useAnnouncement';
import MemberCard from './MemberCard';
import RedeemableReward from './RedeemableReward';
import Banner from '../../../components/Banner';

const Membership = ({ card, notice }) => {
  const { pharmacyId, points, vouchers } = card;
  const { t } = useTranslation('loyalty');
  const navigation = useNavigation();
  const eventsQuery = usePageLoyaltyEventsInfiniteQuery({ pharmacyId });
  const rewardsQuery = useListAllRewardsQuery(
    { pharmacyId },
    { refetchOnMountOrArgChange: true },
  );
  const rewards = rewardsQuery.currentData;
  useAnnouncement(t('points', { count: points }));

  return (
    <LoyaltyHistory query={eventsQuery}>
      {notice}
      <MemberCard card={card} />
      {vouchers.length > 0 && (
        <RowGroup>
          {vouchers.map(({ id, title }) => (
            <ListRow
              key={id}
              icon="ticket-confirmation-outline"
              tone="primary"
              title={title}
              subtitle={t('voucher.ready')}
              isClamped
              onPress={() =>
                navigation.navigate('Voucher', { pharmacyId, voucherId: id })
              }
            />
          ))}
        </RowGroup>
      )}
      <SectionHeader title={t('rewards.title')} />
      {rewards?.length > 0 && (
        <RowGroup>
          {rewards.map(reward => (
            <RedeemableReward key={reward.id} reward={reward} points={points} />
          ))}
        </RowGroup>
      )}
      {rewards?.length === 0 && (
        <Banner
          tone="neutral"
          icon="gift-outline"
          message={t('rewards.empty')}
        />
      )}
      {!rewards && <InlineQueryFallback query={rewardsQuery} />}
    </LoyaltyHistory>
  );
};

export default Membership;
