import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useListAllRewardsQuery } from '../../../api/loyalty';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import ListRow from '../../../components/ListRow';
import OfflineNotice from '../../../components/OfflineNotice';
import QueryBoundary from '../../../components/QueryBoundary';
import RowGroup from '../../../components/RowGroup';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import { selectUser } from '../../../redux/slices/sessionSlice';
import GroupSkeleton from '../../../components/skeletons/GroupSkeleton';

const StaffRewardListScreen = ({ navigation }) => {
  const { t } = useTranslation('loyalty');
  const { pharmacyId } = useSelector(selectUser);
  const query = useListAllRewardsQuery({ pharmacyId });

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('rewards.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('editor.new')}
          onPress={() => navigation.navigate('RewardEditor', {})}
        />
      }
      onRefresh={query.refetch}
    >
      <OfflineNotice query={query} />
      <QueryBoundary query={query} skeleton={<GroupSkeleton rowCount={3} />}>
        {rewards =>
          rewards.length > 0 ? (
            <RowGroup footnote={t('staffRewards.note')}>
              {rewards.map(reward => (
                <ListRow
                  key={reward.id}
                  icon="gift-outline"
                  tone="success"
                  title={reward.title}
                  subtitle={t('points', { count: reward.costPoints })}
                  onPress={() =>
                    navigation.navigate('RewardEditor', { reward })
                  }
                />
              ))}
            </RowGroup>
          ) : (
            <EmptyState
              illustration={<SpotIllustration icon="gift-outline" />}
              title={t('staffRewards.emptyTitle')}
              message={t('staffRewards.emptyMessage')}
            />
          )
        }
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default StaffRewardListScreen;
