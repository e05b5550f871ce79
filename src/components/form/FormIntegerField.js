import { useTranslation } from 'react-i18next';

import FormTextField from './FormTextField';

const isIntegerInRange = (text, { min, max }) =>
  /^\d+$/.test(text.trim()) && Number(text) >= min && Number(text) <= max;

/** A required integer within `range` (`{min, max}`), kept in the form as text. */
const FormIntegerField = ({ range, ...fieldProps }) => {
  const { t } = useTranslation();

  return (
    <FormTextField
      inputMode="numeric"
      rules={{
        validate: text =>
          isIntegerInRange(text, range) || t('validation.integer', range),
      }}
      {...fieldProps}
    />
  );
};

export default FormIntegerField;
