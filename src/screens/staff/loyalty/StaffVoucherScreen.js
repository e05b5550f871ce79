import { useTranslation } from 'react-i18next';

import {
  useGetStaffVoucherQuery,
  useMarkVoucherUsedMutation,
} from '../../../api/loyalty';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ErrorBanner from '../../../components/ErrorBanner';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import QueryBoundary from '../../../components/QueryBoundary';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useAnnouncement from '../../../hooks/useAnnouncement';
import useRequestId from '../../../hooks/useRequestId';
import { formatDayAndTime } from '../../../utils/dates';
import MemberIdentity from './MemberIdentity';
import useAdapters from '../../../hooks/useAdapters';
import ListSkeleton from '../../../components/ListSkeleton';

const StaffVoucherScreen = ({ navigation, route }) => {
  const { voucherId } = route.params;
  const { t } = useTranslation('loyalty');
  const { haptics } = useAdapters();
  const [requestId] = useRequestId();
  const [markUsed, { error }] = useMarkVoucherUsedMutation();
  const query = useGetStaffVoucherQuery({ voucherId });
  const usedAt = query.currentData?.voucher.usedAt;
  const usedMessage =
    usedAt && t('voucher.usedAt', { time: formatDayAndTime(usedAt) });
  useAnnouncement(usedMessage);

  const markVoucherUsed = async () => {
    const result = await markUsed({ voucherId, body: { requestId } });
    if (!result.error) {
      haptics.notifySuccess();
    }
  };

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('voucher.title')} />}
      footer={
        query.currentData && (
          <>
            <ErrorBanner error={error} />
            {usedAt ? (
              <Button
                variant="secondary"
                label={t('common:actions.done')}
                onPress={() => navigation.goBack()}
              />
            ) : (
              <Button
                icon="check"
                label={t('voucher.markUsed')}
                onPress={markVoucherUsed}
              />
            )}
          </>
        )
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton rowCount={1} leading="avatar" />}
      >
        {({ account, voucher }) => (
          <>
            <Card>
              <MemberIdentity account={account} />
            </Card>
            <EmptyState
              illustration={
                usedAt ? (
                  <SpotIllustration
                    icon="check-circle-outline"
                    tone="success"
                  />
                ) : (
                  <SpotIllustration icon="gift-outline" />
                )
              }
              title={voucher.title}
              message={usedMessage ?? t('voucher.valid')}
            />
          </>
        )}
      </QueryBoundary>
    </ScrollScreen>
  );
};

export default StaffVoucherScreen;
