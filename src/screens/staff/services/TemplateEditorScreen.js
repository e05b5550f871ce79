import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useDeleteSlotTemplateMutation,
  useSaveSlotTemplateMutation,
} from '../../../api/services';
import DeleteButton from '../../../components/DeleteButton';
import EditorLayout from '../../../components/EditorLayout';
import ScreenHeader from '../../../components/ScreenHeader';
import SectionHeader from '../../../components/SectionHeader';
import useAdapters from '../../../hooks/useAdapters';
import { showSuccessToast } from '../../../utils/toasts';
import TemplateFields from './TemplateFields';
import { buildFormValues, buildRequestBody } from './templateForm';
import TemplatePreview from './TemplatePreview';

const TemplateEditorScreen = ({ navigation, route }) => {
  const { service, template } = route.params;
  const { t } = useTranslation('agenda');
  const { ids } = useAdapters();
  const [templateId] = useState(() => template?.id ?? ids.createUuid());
  const [saveTemplate] = useSaveSlotTemplateMutation();
  const [deleteTemplate] = useDeleteSlotTemplateMutation();
  const form = useForm({ defaultValues: buildFormValues(template) });
  const pathIds = { serviceId: service.id, templateId };

  const closeAfter = async request => {
    await request.unwrap();
    navigation.popTo('ServiceList');
    showSuccessToast(t('template.saved'));
  };

  return (
    <EditorLayout
      form={form}
      header={
        <ScreenHeader
          title={t('template.title')}
          subtitle={service.name}
          actions={
            template && (
              <DeleteButton
                label={t('template.delete')}
                title={t('template.deleteTitle')}
                message={t('template.deleteMessage')}
                onDelete={() => closeAfter(deleteTemplate(pathIds))}
              />
            )
          }
        />
      }
      onSubmit={values =>
        closeAfter(saveTemplate({ ...pathIds, body: buildRequestBody(values) }))
      }
    >
      <TemplateFields control={form.control} />
      <SectionHeader title={t('preview.title')} />
      <TemplatePreview control={form.control} {...pathIds} />
    </EditorLayout>
  );
};

export default TemplateEditorScreen;
