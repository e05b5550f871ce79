import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteSavedReplyMutation,
  useSaveReplyMutation,
} from '../../../api/messaging';
import Button from '../../../components/Button';
import DeleteButton from '../../../components/DeleteButton';
import ErrorBanner from '../../../components/ErrorBanner';
import FormTextField from '../../../components/form/FormTextField';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import DiscardGuard from '../../../components/sheets/DiscardGuard';
import useAdapters from '../../../hooks/useAdapters';
import useFormSubmit from '../../../hooks/useFormSubmit';
import { MAX_SAVED_REPLY_LENGTH } from '../../../utils/messages';

/** Edits the route parameter `reply`, or adds a reply without it. */
const SavedReplyFormScreen = ({ navigation, route }) => {
  const { reply } = route.params;
  const { t } = useTranslation('messaging');
  const { ids } = useAdapters();
  const [replyId] = useState(() => reply?.id ?? ids.createUuid());
  const [saveReply] = useSaveReplyMutation();
  const [deleteSavedReply] = useDeleteSavedReplyMutation();
  const form = useForm({ defaultValues: { text: reply?.text ?? '' } });

  const { submitForm, submitError } = useFormSubmit(form, async body => {
    await saveReply({ replyId, body }).unwrap();
    navigation.popTo('SavedReplies');
  });
  const deleteReply = async () => {
    await deleteSavedReply({ replyId }).unwrap();
    navigation.popTo('SavedReplies');
  };

  return (
    <ScrollScreen
      background="surface"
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
      footer={<Button label={t('common:actions.save')} onPress={submitForm} />}
    >
      <ErrorBanner error={submitError} />
      <FormTextField
        control={form.control}
        name="text"
        label={t('savedReplies.field')}
        hint={t('savedReplies.hint')}
        maxLength={MAX_SAVED_REPLY_LENGTH}
        multiline
        rules={{
          validate: text =>
            text.trim() !== '' || t('common:validation.required'),
        }}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </ScrollScreen>
  );
};

export default SavedReplyFormScreen;
