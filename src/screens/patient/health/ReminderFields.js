import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/Button';
import ReminderPermissionBanner from '../../../components/doses/ReminderPermissionBanner';
import FormTimeField from '../../../components/form/FormTimeField';
import FormWeekdaysField from '../../../components/form/FormWeekdaysField';
import { spacing } from '../../../styles/metrics';
import { MAX_DOSE_TIME_COUNT } from '../../../utils/doses';
import RemoveFieldButton from '../../../components/form/RemoveFieldButton';

const ReminderFields = ({ control }) => {
  const { t } = useTranslation('doses');
  const { fields, append, remove } = useFieldArray({ control, name: 'doses' });

  return (
    <>
      <ReminderPermissionBanner />
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          <View style={styles.field}>
            <FormTimeField
              control={control}
              name={`doses.${index}.time`}
              label={t('form.time', { number: index + 1 })}
              validate={(time, { doses }) =>
                doses.findIndex(dose => dose.time === time) === index ||
                t('form.duplicateTime')
              }
            />
          </View>
          {fields.length > 1 && (
            <RemoveFieldButton
              label={t('form.removeTime', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          )}
        </View>
      ))}
      {fields.length < MAX_DOSE_TIME_COUNT && (
        <Button
          variant="tinted"
          size="compact"
          icon="plus"
          label={t('form.addTime')}
          onPress={() => append({ time: '' })}
        />
      )}
      <FormWeekdaysField control={control} />
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  field: { flex: 1 },
});

export default ReminderFields;
