import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteAdviceMutation,
  useSaveAdviceMutation,
} from '../../../api/advice';
import DeleteButton from '../../../components/DeleteButton';
import EditorLayout from '../../../components/EditorLayout';
import ScreenHeader from '../../../components/ScreenHeader';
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

  const submitAdvice = async values => {
    const { status } = await saveAdvice({
      adviceId,
      body: buildRequestBody(values),
    }).unwrap();
    closeEditor(t(`editor.saved.${status}`));
  };

  const submitDeletion = async () => {
    await deleteAdvice({ adviceId }).unwrap();
    closeEditor(t('delete.success'));
  };

  return (
    <EditorLayout
      form={form}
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
      submitLabel={advice ? undefined : publishLabel}
      secondaryAction={<PreviewButton form={form} advice={advice} />}
      onSubmit={submitAdvice}
    >
      <AdviceFields control={form.control} advice={advice} />
    </EditorLayout>
  );
};

export default AdviceEditorScreen;
