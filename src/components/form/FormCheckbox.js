import Checkbox from './Checkbox';
import FormField from './FormField';

const FormCheckbox = props => <FormField Field={Checkbox} {...props} />;

export default FormCheckbox;
