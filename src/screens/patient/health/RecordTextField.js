import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/form/FormTextField';
import { countCharacters } from '../../../utils/text';

/** Text past `maxLength` gets an error instead of being cut, so that a pasted note loses nothing. */
const RecordTextField = ({ maxLength, isOptional = false, ...fieldProps }) => {
  const { t } = useTranslation();

  const validateText = text => {
    const characterCount = countCharacters(text.trim());
    if (characterCount > maxLength) {
      return t('validation.maxLength', { count: maxLength });
    }
    return isOptional || characterCount > 0 || t('validation.required');
  };

  return (
    <FormTextField
      rules={{ validate: validateText }}
      autoComplete="off"
      {...fieldProps}
    />
  );
};

export default RecordTextField;
