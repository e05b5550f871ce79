import { useController } from 'react-hook-form';
import PasswordField from './PasswordField';

const FormPasswordField = ({ control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <PasswordField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormPasswordField;
