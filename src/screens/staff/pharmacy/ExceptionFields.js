import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import FormDateField from '../../../components/form/FormDateField';
import FormLimitedTextField from '../../../components/form/FormLimitedTextField';
import { getCalendarDate, getTodayDate } from '../../../utils/dates';
import IntervalFields from './IntervalFields';

const MAX_DAY_COUNT = 92;
const MAX_YEARS_AHEAD = 2;
const MAX_LABEL_LENGTH = 60;

const ExceptionFields = ({ form: { control, getValues, setValue } }) => {
  const { t } = useTranslation('pharmacies');
  const startDate = useWatch({ control, name: 'startDate' });
  const maximumDate = getCalendarDate(addYears(new Date(), MAX_YEARS_AHEAD));
  const required = t('common:validation.dateRequired');

  // Most exceptions last one day, so the first date fills in the last.
  const advanceEndDate = ({ target }) => {
    if (getValues('endDate') < target.value) {
      setValue('endDate', target.value, { shouldValidate: true });
    }
  };

  const validateEndDate = (endDate, values) => {
    if (endDate < values.startDate) {
      return t('exceptions.endsBeforeStart');
    }
    const dayCount =
      differenceInCalendarDays(parseISO(endDate), parseISO(values.startDate)) +
      1;
    return dayCount > MAX_DAY_COUNT
      ? t('exceptions.tooLong', { dayCount: MAX_DAY_COUNT })
      : true;
  };

  return (
    <>
      <Card>
        <FormDateField
          control={control}
          name="startDate"
          label={t('exceptions.startDate')}
          minimumDate={getTodayDate()}
          maximumDate={maximumDate}
          rules={{ required, onChange: advanceEndDate }}
        />
        <FormDateField
          control={control}
          name="endDate"
          label={t('exceptions.endDate')}
          minimumDate={startDate || getTodayDate()}
          maximumDate={maximumDate}
          rules={{ required, validate: validateEndDate }}
        />
        <FormLimitedTextField
          control={control}
          name="label"
          label={t('exceptions.label')}
          hint={t('exceptions.labelHint')}
          maxLength={MAX_LABEL_LENGTH}
          isOptional
        />
      </Card>
      <Card>
        <IntervalFields
          control={control}
          name="intervals"
          title={t('exceptions.open')}
        />
      </Card>
    </>
  );
};

export default ExceptionFields;
