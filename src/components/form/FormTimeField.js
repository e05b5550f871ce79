import { useTranslation } from 'react-i18next';
import { parseTimeOfDay } from '../../utils/timeOfDay';
import FormField from './FormField';
import TimeField from './TimeField';

/** A required time. `validate(time, formValues)` adds a rule, which runs on valid times only. */
const FormTimeField = ({ validate, allowsEndOfDay, ...fieldProps }) => {
  const { t } = useTranslation();
  const validateTime = (value, formValues) =>
    parseTimeOfDay(value, { allowsEndOfDay })
      ? validate?.(value, formValues)
      : t('validation.timeInvalid');

  return (
    <FormField
      Field={TimeField}
      rules={{ validate: validateTime }}
      allowsEndOfDay={allowsEndOfDay}
      {...fieldProps}
    />
  );
};

export default FormTimeField;
