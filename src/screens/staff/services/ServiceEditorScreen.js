import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveServiceMutation } from '../../../api/services';
import Card from '../../../components/Card';
import EditorLayout from '../../../components/EditorLayout';
import FormChoiceField from '../../../components/form/FormChoiceField';
import FormIntegerField from '../../../components/form/FormIntegerField';
import FormLimitedTextField from '../../../components/form/FormLimitedTextField';
import FormSwitchRow from '../../../components/form/FormSwitchRow';
import ScreenHeader from '../../../components/ScreenHeader';
import useRecordId from '../../../hooks/useRecordId';
import { SERVICE_ICONS } from '../../../utils/appointments';
import { showSuccessToast } from '../../../utils/toasts';

const MAX_NAME_LENGTH = 100;
const MAX_NOTES_LENGTH = 1000;
const DURATION_RANGE = { min: 5, max: 240 };

const ServiceEditorScreen = ({ navigation, route }) => {
  const { service } = route.params;
  const { t } = useTranslation('agenda');
  const serviceId = useRecordId(service?.id);
  const [saveService] = useSaveServiceMutation();
  const form = useForm({
    defaultValues: {
      name: service?.name ?? '',
      category: service?.category ?? 'vaccination',
      durationMin: String(service?.durationMin ?? 15),
      preparationNotes: service?.preparationNotes ?? '',
      active: service?.active ?? true,
    },
  });
  const { control } = form;

  const submitService = async values => {
    const savedService = await saveService({
      serviceId,
      body: { ...values, durationMin: Number(values.durationMin) },
    }).unwrap();
    if (service) {
      navigation.popTo('ServiceList');
    } else {
      navigation.replace('TemplateEditor', { service: savedService });
    }
    showSuccessToast(t('service.saved'));
  };

  return (
    <EditorLayout
      form={form}
      header={
        <ScreenHeader title={t(service ? 'service.edit' : 'service.new')} />
      }
      onSubmit={submitService}
    >
      <Card>
        <FormLimitedTextField
          control={control}
          name="name"
          label={t('service.name')}
          maxLength={MAX_NAME_LENGTH}
          requiredMessage={t('service.nameRequired')}
        />
        <FormChoiceField
          control={control}
          name="category"
          label={t('service.category')}
          options={Object.entries(SERVICE_ICONS).map(([value, icon]) => ({
            value,
            icon,
            label: t(`appointments:categories.${value}`),
          }))}
        />
        <FormIntegerField
          control={control}
          name="durationMin"
          label={t('service.duration')}
          range={DURATION_RANGE}
        />
        <FormLimitedTextField
          control={control}
          name="preparationNotes"
          label={t('service.notes')}
          hint={t('service.notesHint')}
          maxLength={MAX_NOTES_LENGTH}
          isOptional
          multiline
        />
      </Card>
      <Card>
        <FormSwitchRow
          control={control}
          name="active"
          title={t('service.active')}
          subtitle={t('service.activeHint')}
        />
      </Card>
    </EditorLayout>
  );
};

export default ServiceEditorScreen;
