import { useTranslation } from 'react-i18next';

import { countCharacters } from '../../utils/text';
import FormTextField from './FormTextField';

/** Required unless `isOptional`. Text past `maxLength` gets an error instead of being cut, so that a paste loses nothing. */
const FormLimitedTextField = ({
  maxLength,
  isOptional = false,
  requiredMessage,
  ...fieldProps
}) => {
  const { t } = useTranslation();

  const validateText = text => {
    const characterCount = countCharacters(text.trim());
    if (characterCount > maxLength) {
      return t('validation.maxLength', { count: maxLength });
    }
    return (
      isOptional ||
      characterCount > 0 ||
      (requiredMessage ?? t('validation.required'))
    );
  };

  return (
    <FormTextField
      rules={{ validate: validateText }}
      autoComplete="off"
      {...fieldProps}
    />
  );
};

export default FormLimitedTextField;
