import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import FormDateField from '../../../components/form/FormDateField';
import FormSwitchRow from '../../../components/form/FormSwitchRow';
import FormWeekdaysField from '../../../components/form/FormWeekdaysField';
import TextLink from '../../../components/TextLink';
import { spacing } from '../../../styles/metrics';
import { MAX_INTERVALS_PER_DAY } from '../../../utils/openingHours';
import IntervalRow, { EMPTY_INTERVAL } from '../pharmacy/IntervalRow';
import FormIntegerField from './FormIntegerField';
import { CAPACITY_RANGE } from './templateForm';

const TemplateFields = ({ control }) => {
  const { t } = useTranslation('agenda');
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'intervals',
  });
  const [startDate, hasEndDate] = useWatch({
    control,
    name: ['startDate', 'hasEndDate'],
  });

  return (
    <>
      <Card>
        <FormWeekdaysField control={control} />
        {fields.map((field, index) => (
          <IntervalRow
            key={field.id}
            control={control}
            name={`intervals.${index}`}
            labels={{ opens: t('from'), closes: t('until') }}
            onRemove={fields.length > 1 && (() => remove(index))}
          />
        ))}
        {fields.length < MAX_INTERVALS_PER_DAY && (
          <TextLink
            label={t('template.addInterval')}
            onPress={() => append(EMPTY_INTERVAL)}
            style={styles.link}
          />
        )}
        <FormIntegerField
          control={control}
          name="capacity"
          label={t('template.capacity')}
          range={CAPACITY_RANGE}
        />
      </Card>
      <Card>
        <FormDateField
          control={control}
          name="startDate"
          label={t('startDate')}
        />
        <FormSwitchRow
          control={control}
          name="hasEndDate"
          title={t('template.hasEndDate')}
        />
        {hasEndDate && (
          <FormDateField
            control={control}
            name="endDate"
            label={t('endDate')}
            minimumDate={startDate}
            rules={{
              required: t('common:validation.dateRequired'),
              validate: (endDate, values) =>
                endDate >= values.startDate ||
                t('pharmacies:exceptions.endsBeforeStart'),
            }}
          />
        )}
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  link: { marginVertical: -spacing.sm },
});

export default TemplateFields;
