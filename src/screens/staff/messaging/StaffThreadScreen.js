import { useTranslation } from 'react-i18next';

import {
  useGetThreadQuery,
  useResolveThreadMutation,
} from '../../../api/messaging';
import EmptyState from '../../../components/EmptyState';
import IconButton from '../../../components/IconButton';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import { formatPatientName } from '../../../utils/messages';
import { getQueryData } from '../../../utils/queries';
import { showErrorToast } from '../../../utils/toasts';
import Composer from '../../common/messaging/Composer';
import MessageList from '../../common/messaging/MessageList';
import SavedReplyPicker from './SavedReplyPicker';

const StaffThreadScreen = ({ route }) => {
  const { threadId } = route.params;
  const { t } = useTranslation('messaging');
  const thread = getQueryData(useGetThreadQuery({ threadId }));
  const [resolveThread] = useResolveThreadMutation();

  const submitResolution = () =>
    resolveThread({ threadId, body: { sequenceNumber: thread.messageCount } })
      .unwrap()
      .catch(showErrorToast);

  return (
    <Screen
      header={
        <ScreenHeader
          title={thread ? formatPatientName(thread) : t('title')}
          subtitle={t(
            thread?.needsReply ? 'staff.needsReply' : 'staff.sharedWithTeam',
          )}
          actions={
            thread?.needsReply && (
              <IconButton
                icon="message-check-outline"
                label={t('staff.resolve')}
                onPress={submitResolution}
              />
            )
          }
        />
      }
      footer={
        <Composer conversation={{ threadId }}>
          <SavedReplyPicker threadId={threadId} />
        </Composer>
      }
    >
      <MessageList
        key={threadId}
        conversationKey={threadId}
        threadId={threadId}
        empty={
          <EmptyState
            illustration={<SpotIllustration icon="message-text-outline" />}
            title={t('staff.emptyThread.title')}
            message={t('staff.emptyThread.message')}
          />
        }
      />
    </Screen>
  );
};

export default StaffThreadScreen;
