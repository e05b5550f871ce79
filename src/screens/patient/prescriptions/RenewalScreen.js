import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSetPrescriptionRenewalMutation } from '../../../api/prescriptions';
import EditorLayout from '../../../components/EditorLayout';
import FormChoiceField from '../../../components/form/FormChoiceField';
import FormDateField from '../../../components/form/FormDateField';
import FormSwitchRow from '../../../components/form/FormSwitchRow';
import ScreenHeader from '../../../components/ScreenHeader';
import useFormClosing from '../../../hooks/useFormClosing';
import { MAX_DATE, MIN_DATE } from '../../../utils/healthRecords';
import Card from '../../../components/Card';

const WEEK_COUNTS = [1, 2, 3, 4, 6, 8, 12, 26];
const DEFAULT_WEEK_COUNT = 4;

const RenewalScreen = ({ route }) => {
  const { prescriptionId, isSent, validUntil, renewalWeeks } = route.params;
  const { t } = useTranslation('prescriptions');
  const [setRenewal] = useSetPrescriptionRenewalMutation();
  const [isClosing, closeScreen] = useFormClosing();
  const form = useForm({
    defaultValues: {
      hasValidUntil: validUntil !== null,
      validUntil,
      hasReminder: renewalWeeks !== null,
      renewalWeeks: renewalWeeks ?? DEFAULT_WEEK_COUNT,
    },
  });
  const { control } = form;
  const { hasValidUntil, hasReminder } = useWatch({ control });

  const submitRenewal = async values => {
    const body = {
      validUntil: values.hasValidUntil ? values.validUntil : null,
      renewalWeeks: values.hasReminder ? values.renewalWeeks : null,
    };
    await setRenewal({ prescriptionId, body }).unwrap();
    closeScreen();
  };

  return (
    <EditorLayout
      form={form}
      header={<ScreenHeader title={t('renewal.title')} />}
      isClosing={isClosing}
      onSubmit={submitRenewal}
    >
      <Card>
        <FormSwitchRow
          control={control}
          name="hasValidUntil"
          icon="timer-sand"
          tone="warning"
          title={t('renewal.hasValidUntil')}
          subtitle={t('renewal.hasValidUntilHint')}
        />
        {hasValidUntil && (
          <FormDateField
            control={control}
            name="validUntil"
            label={t('renewal.validUntil')}
            minimumDate={MIN_DATE}
            maximumDate={MAX_DATE}
            rules={{ required: t('common:validation.dateRequired') }}
          />
        )}
      </Card>
      <Card>
        <FormSwitchRow
          control={control}
          name="hasReminder"
          icon="calendar-refresh-outline"
          tone="info"
          title={t('renewal.hasReminder')}
          subtitle={t(
            isSent ? 'renewal.hasReminderHint' : 'renewal.unsentHint',
          )}
          disabled={!isSent}
        />
        {hasReminder && (
          <FormChoiceField
            control={control}
            name="renewalWeeks"
            label={t('renewal.frequency')}
            hint={t('renewal.frequencyHint')}
            options={WEEK_COUNTS.map(count => ({
              value: count,
              label: t('renewal.weeks', { count }),
            }))}
          />
        )}
      </Card>
    </EditorLayout>
  );
};

export default RenewalScreen;
