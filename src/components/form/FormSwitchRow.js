import { useController } from 'react-hook-form';
import SwitchRow from './SwitchRow';

const FormSwitchRow = ({ control, name, rules, ...fieldProps }) => {
  const { field } = useController({ control, name, rules });

  return (
    <SwitchRow value={field.value} onChange={field.onChange} {...fieldProps} />
  );
};

export default FormSwitchRow;
