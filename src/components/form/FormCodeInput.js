import { useController } from 'react-hook-form';
import CodeInput from './CodeInput';

const FormCodeInput = ({ control, name, rules, ...fieldProps }) => {
  const { field, fieldState } = useController({ control, name, rules });

  return (
    <CodeInput
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
};

export default FormCodeInput;
