import { useController } from 'react-hook-form';
import Checkbox from './Checkbox';

const FormCheckbox = ({ control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <Checkbox
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormCheckbox;
