import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteAdviceMutation,
  useSaveAdviceMutation,
} from '../../../api/advice';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import DeleteButton from '../../../components/DeleteButton';
import ErrorBanner from '../../../components/ErrorBanner';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import DiscardGuard from '../../../components/sheets/DiscardGuard';
import useFormSubmit from '../../../hooks/useFormSubmit';
import useRecordId from '../../../hooks/useRecordId';
import { showSuccessToast } from '../../../utils/toasts';
import AdviceFields from './AdviceFields';
import { buildFormValues, buildRequestBody } from './adviceForm';
import PreviewButton from './PreviewButton';

const AdviceEditorScreen = ({ navigation, route }) => {
  const { advice } = route.params;
  const { t } = useTranslation('advice');
  const adviceId = useRecordId(advice?.id);
  const [saveAdvice] = useSaveAdviceMutation();
  const [deleteAdvice] = useDeleteAdviceMutation();
  const form = useForm({ defaultValues: buildFormValues(advice) });
  const isScheduled = useWatch({
    control: form.control,
    name: 'publication.isEnabled',
  });
  const publishLabel = t(isScheduled ? 'editor.schedule' : 'editor.publish');

  const closeEditor = message => {
    navigation.popTo('StaffAdviceList');
    showSuccessToast(message);
  };

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    async values => {
      const { status } = await saveAdvice({
        adviceId,
        body: buildRequestBody(values),
      }).unwrap();
      closeEditor(t(`editor.saved.${status}`));
    },
  );

  const submitDeletion = async () => {
    await deleteAdvice({ adviceId }).unwrap();
    closeEditor(t('delete.success'));
  };

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t(advice ? 'editor.edit' : 'editor.new')}
          actions={
            advice && (
              <DeleteButton
                label={t('delete.action')}
                title={t('delete.title')}
                message={t('delete.message')}
                onDelete={submitDeletion}
              />
            )
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={submitError} />
          <ButtonRow>
            <PreviewButton form={form} advice={advice} />
            <Button
              label={advice ? t('common:actions.save') : publishLabel}
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </ButtonRow>
        </>
      }
    >
      <AdviceFields control={form.control} advice={advice} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </ScrollScreen>
  );
};

export default AdviceEditorScreen;
