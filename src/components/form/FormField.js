import { useController } from 'react-hook-form';

/** Binds `Field`, which takes `value`, `onChange` and `error`, to the form's field `name`. */
const FormField = ({ Field, control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChange={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormField;
