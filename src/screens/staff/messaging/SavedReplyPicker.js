import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useListAllSavedRepliesQuery } from '../../../api/messaging';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconButton from '../../../components/IconButton';
import QueryBoundary from '../../../components/QueryBoundary';
import BottomSheet from '../../../components/sheets/BottomSheet';
import {
  messageDraftChanged,
  selectMessageDraft,
} from '../../../redux/slices/messageDraftsSlice';
import createThemedStyles from '../../../styles/createThemedStyles';
import ClampedText from '../../../components/ClampedText';

/** Appends a saved reply to the thread's draft, where it can be edited before sending. */
const SavedReplyPicker = ({ threadId }) => {
  const { t } = useTranslation('messaging');
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  const query = useListAllSavedRepliesQuery(undefined, { skip: !isVisible });
  const draft = useSelector(state => selectMessageDraft(state, threadId));

  const insertReply = reply => {
    dispatch(
      messageDraftChanged({
        key: threadId,
        text: `${draft.trim()} ${reply.text}`.trim(),
      }),
    );
    setIsVisible(false);
  };

  return (
    <>
      <IconButton
        icon="text-box-plus-outline"
        color="textMuted"
        label={t('savedReplies.insert')}
        onPress={() => setIsVisible(true)}
      />
      <BottomSheet
        isVisible={isVisible}
        title={t('savedReplies.title')}
        onClose={() => setIsVisible(false)}
      >
        <QueryBoundary query={query}>
          {replies =>
            replies.length === 0 ? (
              <AppText color="textMuted">
                {t('savedReplies.empty.message')}
              </AppText>
            ) : (
              replies.map(reply => (
                <Card
                  key={reply.id}
                  onPress={() => insertReply(reply)}
                  style={styles.reply}
                >
                  <ClampedText lineCount={3}>{reply.text}</ClampedText>
                </Card>
              ))
            )
          }
        </QueryBoundary>
        <Button
          variant="text"
          label={t('savedReplies.manage')}
          onPress={() => navigation.navigate('SavedReplies')}
        />
      </BottomSheet>
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  reply: { backgroundColor: colors.background },
}));

export default SavedReplyPicker;
