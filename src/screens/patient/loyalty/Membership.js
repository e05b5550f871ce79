import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useListAllRewardsQuery,
  usePageLoyaltyEventsInfiniteQuery,
} from '../../../api/loyalty';
import AppText from '../../../components/AppText';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import ListRow from '../../../components/ListRow';
import LoyaltyHistory from '../../../components/loyalty/LoyaltyHistory';
import RowGroup from '../../../components/RowGroup';
import SectionHeader from '../../../components/SectionHeader';
import useAnnouncement from '../../../hooks/useAnnouncement';
import MemberCard from './MemberCard';
import RedeemableReward from './RedeemableReward';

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
      {rewards ? (
        <RowGroup>
          {rewards.map(reward => (
            <RedeemableReward key={reward.id} reward={reward} points={points} />
          ))}
          {rewards.length === 0 && (
            <AppText color="textMuted">{t('rewards.empty')}</AppText>
          )}
        </RowGroup>
      ) : (
        <InlineQueryFallback query={rewardsQuery} />
      )}
    </LoyaltyHistory>
  );
};

export default Membership;
