import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormDateField from '../../../components/form/FormDateField';
import FormLimitedTextField from '../../../components/form/FormLimitedTextField';
import FormSwitchRow from '../../../components/form/FormSwitchRow';
import {
  MAX_DATE,
  MAX_DOSAGE_LENGTH,
  MAX_NAME_LENGTH,
  MIN_DATE,
} from '../../../utils/healthRecords';
import ReminderFields from './ReminderFields';
import Card from '../../../components/Card';

const TreatmentFields = ({ form: { control, setFocus } }) => {
  const { t } = useTranslation('health');
  const [startDate, hasEndDate, hasReminder] = useWatch({
    control,
    name: ['startDate', 'hasEndDate', 'hasReminder'],
  });

  return (
    <>
      <Card>
        <FormLimitedTextField
          control={control}
          name="name"
          label={t('treatment.name')}
          placeholder={t('treatment.nameExample')}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('dosage')}
        />
        <FormLimitedTextField
          control={control}
          name="dosage"
          label={t('treatment.dosage')}
          hint={t('treatment.dosageHint')}
          maxLength={MAX_DOSAGE_LENGTH}
          returnKeyType="done"
        />
      </Card>
      <Card>
        <FormDateField
          control={control}
          name="startDate"
          label={t('treatment.startDate')}
          minimumDate={MIN_DATE}
          maximumDate={MAX_DATE}
          rules={{ deps: 'endDate' }}
        />
        <FormSwitchRow
          control={control}
          name="hasEndDate"
          icon="calendar-end-outline"
          tone="info"
          title={t('treatment.hasEndDate')}
          subtitle={t('treatment.hasEndDateHint')}
        />
        {hasEndDate && (
          <FormDateField
            control={control}
            name="endDate"
            label={t('treatment.endDate')}
            hint={t('treatment.endDateHint')}
            minimumDate={startDate}
            maximumDate={MAX_DATE}
            rules={{
              required: t('common:validation.dateRequired'),
              validate: (endDate, values) =>
                endDate >= values.startDate || t('treatment.endBeforeStart'),
            }}
          />
        )}
      </Card>
      <Card>
        <FormSwitchRow
          control={control}
          name="hasReminder"
          icon="alarm"
          tone="primary"
          title={t('doses:form.hasReminder')}
          subtitle={t('doses:form.hasReminderHint')}
        />
        {hasReminder && <ReminderFields control={control} />}
      </Card>
    </>
  );
};

export default TreatmentFields;
