import { useController } from 'react-hook-form';
import TextField from './TextField';

const FormTextField = ({ control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormTextField;
