import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteSavedReplyMutation,
  useSaveReplyMutation,
} from '../../../api/messaging';
import DeleteButton from '../../../components/DeleteButton';
import EditorLayout from '../../../components/EditorLayout';
import FormLimitedTextField from '../../../components/form/FormLimitedTextField';
import ScreenHeader from '../../../components/ScreenHeader';
import useRecordId from '../../../hooks/useRecordId';
import { MAX_SAVED_REPLY_LENGTH } from '../../../utils/messages';
import Card from '../../../components/Card';

/** Edits the route parameter `reply`, or adds a reply without it. */
const SavedReplyFormScreen = ({ navigation, route }) => {
  const { reply } = route.params;
  const { t } = useTranslation('messaging');
  const replyId = useRecordId(reply?.id);
  const [saveReply] = useSaveReplyMutation();
  const [deleteSavedReply] = useDeleteSavedReplyMutation();
  const form = useForm({ defaultValues: { text: reply?.text ?? '' } });

  const submitReply = async body => {
    await saveReply({ replyId, body }).unwrap();
    navigation.popTo('SavedReplies');
  };
  const deleteReply = async () => {
    await deleteSavedReply({ replyId }).unwrap();
    navigation.popTo('SavedReplies');
  };

  return (
    <EditorLayout
      form={form}
      header={
        <ScreenHeader
          title={t(reply ? 'savedReplies.edit' : 'savedReplies.add')}
          actions={
            reply && (
              <DeleteButton
                label={t('common:actions.delete')}
                title={t('savedReplies.deleteTitle')}
                message={t('savedReplies.deleteMessage')}
                onDelete={deleteReply}
              />
            )
          }
        />
      }
      onSubmit={submitReply}
    >
      <Card>
        <FormLimitedTextField
          control={form.control}
          name="text"
          label={t('savedReplies.field')}
          hint={t('savedReplies.hint')}
          maxLength={MAX_SAVED_REPLY_LENGTH}
          multiline
        />
      </Card>
    </EditorLayout>
  );
};

export default SavedReplyFormScreen;
