import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListAllSavedRepliesQuery } from '../../../api/messaging';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import Icon from '../../../components/Icon';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import PagedList from '../../../components/PagedList';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import ClampedText from '../../../components/ClampedText';
import ListSkeleton from '../../../components/ListSkeleton';

const SavedRepliesScreen = ({ navigation }) => {
  const { t } = useTranslation('messaging');
  const query = useListAllSavedRepliesQuery();
  const openForm = reply => navigation.navigate('SavedReplyForm', { reply });

  const renderReply = ({ item: reply }) => (
    <Card onPress={() => openForm(reply)} style={styles.card}>
      <ClampedText style={styles.text} lineCount={3}>
        {reply.text}
      </ClampedText>
      <Icon name="pencil-outline" size={20} color="textMuted" />
    </Card>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('savedReplies.title')}
          subtitle={t('staff.sharedWithTeam')}
        />
      }
      footer={
        <Button
          icon="plus"
          label={t('savedReplies.add')}
          onPress={() => openForm()}
        />
      }
    >
      <PagedList
        query={query}
        skeleton={<ListSkeleton leading={null} />}
        items={query.currentData}
        renderItem={renderReply}
        empty={
          <EmptyState
            illustration={<SpotIllustration icon="text-box-plus-outline" />}
            title={t('savedReplies.empty.title')}
            message={t('savedReplies.empty.message')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});

export default SavedRepliesScreen;
