import DateField from './DateField';
import FormField from './FormField';

const FormDateField = props => <FormField Field={DateField} {...props} />;

export default FormDateField;
