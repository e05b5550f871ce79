import { useTranslation } from 'react-i18next';

import { getTodayDate } from '../../utils/dates';
import {
  DEPENDANT_RELATIONSHIPS,
  MAX_NAME_LENGTH,
  MIN_BIRTH_DATE,
} from '../../utils/profiles';
import FormChoiceField from '../form/FormChoiceField';
import FormDateField from '../form/FormDateField';
import FormLimitedTextField from '../form/FormLimitedTextField';

/** The fields of a profile form. The `self` profile has no relationship to choose. */
const ProfileFields = ({ form, isSelf }) => {
  const { t } = useTranslation('profiles');
  const { control, setFocus } = form;
  const today = getTodayDate();
  const required = t('common:validation.required');
  const nameProps = {
    control,
    autoCapitalize: 'words',
    autoCorrect: false,
    maxLength: MAX_NAME_LENGTH,
  };

  return (
    <>
      <FormLimitedTextField
        {...nameProps}
        name="firstName"
        label={t('fields.firstName')}
        autoComplete={isSelf ? 'given-name' : 'off'}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('lastName')}
      />
      <FormLimitedTextField
        {...nameProps}
        name="lastName"
        label={t('fields.lastName')}
        autoComplete="family-name"
        returnKeyType="done"
      />
      <FormDateField
        control={control}
        name="birthDate"
        label={t('fields.birthDate')}
        minimumDate={MIN_BIRTH_DATE}
        maximumDate={today}
        rules={{
          required,
          validate: date =>
            (date >= MIN_BIRTH_DATE && date <= today) ||
            t('fields.birthDateInvalid'),
        }}
      />
      {!isSelf && (
        <FormChoiceField
          control={control}
          name="relationship"
          label={t('fields.relationship')}
          options={DEPENDANT_RELATIONSHIPS.map(value => ({
            value,
            label: t(`relationship.${value}`),
          }))}
          rules={{ required }}
        />
      )}
    </>
  );
};

export default ProfileFields;
