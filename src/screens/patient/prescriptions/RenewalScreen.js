import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSetPrescriptionRenewalMutation } from '../../../api/prescriptions';
import Button from '../../../components/Button';
import Divider from '../../../components/Divider';
import ErrorBanner from '../../../components/ErrorBanner';
import FormChoiceField from '../../../components/form/FormChoiceField';
import FormDateField from '../../../components/form/FormDateField';
import FormSwitchRow from '../../../components/form/FormSwitchRow';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import DiscardGuard from '../../../components/sheets/DiscardGuard';
import useFormClosing from '../../../hooks/useFormClosing';
import useFormSubmit from '../../../hooks/useFormSubmit';
import { spacing } from '../../../styles/metrics';
import { MAX_DATE, MIN_DATE } from '../../../utils/healthRecords';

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
  const { control, formState } = form;
  const { hasValidUntil, hasReminder } = useWatch({ control });

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    async values => {
      const body = {
        validUntil: values.hasValidUntil ? values.validUntil : null,
        renewalWeeks: values.hasReminder ? values.renewalWeeks : null,
      };
      await setRenewal({ prescriptionId, body }).unwrap();
      closeScreen();
    },
  );

  return (
    <ScrollScreen
      background="surface"
      header={<ScreenHeader title={t('renewal.title')} />}
      footer={
        <>
          <ErrorBanner error={submitError} />
          <Button
            label={t('common:actions.save')}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
      contentStyle={styles.content}
    >
      <FormSwitchRow
        control={control}
        name="hasValidUntil"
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
      <Divider />
      <FormSwitchRow
        control={control}
        name="hasReminder"
        title={t('renewal.hasReminder')}
        subtitle={t(isSent ? 'renewal.hasReminderHint' : 'renewal.unsentHint')}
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
      <DiscardGuard isDirty={formState.isDirty && !isClosing} />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});

export default RenewalScreen;
