import FormTextField from './FormTextField';
import PasswordField from './PasswordField';

const FormPasswordField = props => (
  <FormTextField Field={PasswordField} {...props} />
);

export default FormPasswordField;
