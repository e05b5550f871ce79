import { useTranslation } from 'react-i18next';
import FormTextField from '../../components/form/FormTextField';
import { emailRules } from '../../utils/credentialRules';

const EmailField = fieldProps => {
  const { t } = useTranslation('auth');

  // iOS pairs a saved password with the field whose content type is `username`.
  return (
    <FormTextField
      name="email"
      rules={emailRules}
      label={t('fields.email')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      textContentType="username"
      enterKeyHint="next"
      submitBehavior="submit"
      {...fieldProps}
    />
  );
};

export default EmailField;
