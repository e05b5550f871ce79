import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteOpeningExceptionMutation,
  useSaveOpeningExceptionMutation,
} from '../../../api/pharmacies';
import DeleteButton from '../../../components/DeleteButton';
import EditorLayout from '../../../components/EditorLayout';
import ScreenHeader from '../../../components/ScreenHeader';
import useAdapters from '../../../hooks/useAdapters';
import { showSuccessToast } from '../../../utils/toasts';
import ExceptionFields from './ExceptionFields';

const OpeningExceptionEditorScreen = ({ navigation, route }) => {
  const { exception } = route.params;
  const { t } = useTranslation('pharmacies');
  const { ids } = useAdapters();
  const [exceptionId] = useState(() => exception?.id ?? ids.createUuid());
  const [saveException] = useSaveOpeningExceptionMutation();
  const [deleteException] = useDeleteOpeningExceptionMutation();
  const form = useForm({
    defaultValues: {
      startDate: exception?.startDate ?? '',
      endDate: exception?.endDate ?? '',
      label: exception?.label ?? '',
      intervals: exception?.intervals ?? [],
    },
  });

  const closeEditor = () => {
    navigation.popTo('OpeningExceptionList');
    showSuccessToast(t('staff.saved'));
  };

  const submitException = async values => {
    await saveException({
      exceptionId,
      body: { ...values, label: values.label.trim() || null },
    }).unwrap();
    closeEditor();
  };

  const submitDeletion = async () => {
    await deleteException({ exceptionId }).unwrap();
    closeEditor();
  };

  return (
    <EditorLayout
      form={form}
      header={
        <ScreenHeader
          title={t(exception ? 'exceptions.edit' : 'exceptions.new')}
          actions={
            exception && (
              <DeleteButton
                label={t('exceptions.delete')}
                title={t('exceptions.deleteTitle')}
                message={t('exceptions.deleteMessage')}
                onDelete={submitDeletion}
              />
            )
          }
        />
      }
      onSubmit={submitException}
    >
      <ExceptionFields form={form} />
    </EditorLayout>
  );
};

export default OpeningExceptionEditorScreen;
