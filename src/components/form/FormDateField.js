import { useController } from 'react-hook-form';
import DateField from './DateField';

const FormDateField = ({ control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <DateField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormDateField;
