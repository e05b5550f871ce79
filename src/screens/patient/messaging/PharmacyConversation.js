import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import Banner from '../../../components/Banner';
import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import QueryFallback from '../../../components/QueryFallback';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import usePharmacyQuery from '../../../hooks/usePharmacyQuery';
import { spacing } from '../../../styles/metrics';
import MessageList from '../../common/messaging/MessageList';
import MessagesSkeleton from '../../common/messaging/MessagesSkeleton';
import PatientComposer from './PatientComposer';
import PharmacyThreadHeader from './PharmacyThreadHeader';
import useThreadsQuery from './useThreadsQuery';
import PrivacyNotice from './PrivacyNotice';

const PharmacyConversation = ({ pharmacyId }) => {
  const { t } = useTranslation('messaging');
  const { currentData: pharmacy } = usePharmacyQuery(pharmacyId);
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const threadsQuery = useThreadsQuery();
  const thread = threadsQuery.currentData?.find(
    item => item.pharmacyId === pharmacyId,
  );

  return (
    <Screen
      header={
        pharmacy ? (
          <PharmacyThreadHeader pharmacy={pharmacy} />
        ) : (
          <ScreenHeader title={thread?.pharmacyName ?? t('title')} />
        )
      }
      footer={
        pharmacy?.offersApp === false ? (
          <Banner tone="warning" message={t('thread.pharmacyUnavailable')} />
        ) : (
          <PatientComposer
            conversation={{ pharmacyId, threadId: thread?.id }}
          />
        )
      }
    >
      {!isKeyboardVisible && <PrivacyNotice />}
      {threadsQuery.currentData ? (
        <MessageList
          conversationKey={pharmacyId}
          threadId={thread?.id}
          empty={
            <EmptyState
              illustration={<SpotIllustration icon="message-text-outline" />}
              title={t('thread.empty.title')}
              message={t('thread.empty.message')}
            />
          }
        />
      ) : (
        <ScrollView contentContainerStyle={styles.fallback}>
          <QueryFallback query={threadsQuery} skeleton={<MessagesSkeleton />} />
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  fallback: { flexGrow: 1, padding: spacing.lg },
});

export default PharmacyConversation;
