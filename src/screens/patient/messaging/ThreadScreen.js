import { useTranslation } from 'react-i18next';

import { useGetThreadQuery } from '../../../api/messaging';
import QueryFallback from '../../../components/QueryFallback';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import MessagesSkeleton from '../../common/messaging/MessagesSkeleton';
import PharmacyConversation from './PharmacyConversation';

/** Route parameters: `pharmacyId` or, from a notification, `threadId`; and those of `Composer`. */
const ThreadScreen = ({ route }) => {
  const { threadId } = route.params;
  const { t } = useTranslation('messaging');
  const query = useGetThreadQuery({ threadId }, { skip: !threadId });
  const pharmacyId = route.params.pharmacyId ?? query.currentData?.pharmacyId;
  if (pharmacyId) {
    return <PharmacyConversation key={pharmacyId} pharmacyId={pharmacyId} />;
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <QueryFallback query={query} skeleton={<MessagesSkeleton />} />
    </ScrollScreen>
  );
};

export default ThreadScreen;
