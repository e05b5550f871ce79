import { useTranslation } from 'react-i18next';

import {
  MIN_PASSWORD_LENGTH,
  newPasswordRules,
} from '../../utils/credentialRules';
import FormPasswordField from '../form/FormPasswordField';

const NewPasswordField = fieldProps => {
  const { t } = useTranslation('auth');

  return (
    <FormPasswordField
      rules={newPasswordRules}
      label={t('fields.newPassword')}
      hint={t('fields.passwordHint', { count: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
};

export default NewPasswordField;
