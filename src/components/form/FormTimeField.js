import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseTimeOfDay } from '../../utils/timeOfDay';
import TimeField from './TimeField';

/** A required time. `validate(time, formValues)` adds a rule, which runs on valid times only. */
const FormTimeField = ({
  control,
  name,
  validate,
  allowsEndOfDay,
  ...fieldProps
}) => {
  const { t } = useTranslation();
  const validateTime = (value, formValues) =>
    parseTimeOfDay(value, { allowsEndOfDay })
      ? validate?.(value, formValues)
      : t('validation.timeInvalid');
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: validateTime },
  });

  return (
    <TimeField
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      allowsEndOfDay={allowsEndOfDay}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormTimeField;
