import { useController } from 'react-hook-form';
import TextField from './TextField';

/** A `FormField` for a `Field` that reports through `onChangeText`. */
const FormTextField = ({
  Field = TextField,
  control,
  name,
  rules,
  ...fieldProps
}) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <Field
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
