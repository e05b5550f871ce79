import { useController } from 'react-hook-form';
import ChoiceField from './ChoiceField';

const FormChoiceField = ({ control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <ChoiceField
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormChoiceField;
