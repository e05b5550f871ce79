import CodeInput from './CodeInput';
import FormTextField from './FormTextField';

const FormCodeInput = props => <FormTextField Field={CodeInput} {...props} />;

export default FormCodeInput;
