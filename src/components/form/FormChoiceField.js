import ChoiceField from './ChoiceField';
import FormField from './FormField';

const FormChoiceField = props => <FormField Field={ChoiceField} {...props} />;

export default FormChoiceField;
