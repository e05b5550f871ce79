import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChangePasswordMutation } from '../../../api/account';
import NewPasswordField from '../../../components/account/NewPasswordField';
import PasswordErrorBanner from '../../../components/account/PasswordErrorBanner';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import FormPasswordField from '../../../components/form/FormPasswordField';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import DiscardGuard from '../../../components/sheets/DiscardGuard';
import useFormSubmit from '../../../hooks/useFormSubmit';
import { showCredentialError } from '../../../utils/credentialErrors';
import { currentPasswordRules } from '../../../utils/credentialRules';
import { showSuccessToast } from '../../../utils/toasts';
import Card from '../../../components/Card';

const ChangePasswordScreen = ({ navigation }) => {
  const { t } = useTranslation('account', { keyPrefix: 'password' });
  const [changePassword] = useChangePasswordMutation();
  const form = useForm({
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const savePassword = async body => {
    try {
      await changePassword({ body }).unwrap();
      showSuccessToast(t('success'));
      navigation.popTo('Account');
    } catch (error) {
      showCredentialError(form, error, {
        wrong_password: 'currentPassword',
        common_password: 'newPassword',
      });
    }
  };

  const { submitForm, isSubmitting, submitError } = useFormSubmit(
    form,
    savePassword,
  );

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('title')} />}
      footer={
        <Button
          label={t('submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <PasswordErrorBanner error={submitError} />
      <Card>
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          rules={currentPasswordRules}
          label={t('current')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          onSubmitEditing={submitForm}
        />
      </Card>
      <Banner icon="cellphone-link" message={t('explanation')} />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </ScrollScreen>
  );
};

export default ChangePasswordScreen;
