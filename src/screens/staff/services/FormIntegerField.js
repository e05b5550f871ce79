import { useTranslation } from 'react-i18next';

import FormTextField from '../../../components/form/FormTextField';
import { isIntegerInRange } from './templateForm';

/** A required whole number within `range`, kept in the form as text. */
const FormIntegerField = ({ range, ...fieldProps }) => {
  const { t } = useTranslation('agenda');

  return (
    <FormTextField
      inputMode="numeric"
      rules={{
        validate: text =>
          isIntegerInRange(text, range) || t('integerRange', range),
      }}
      {...fieldProps}
    />
  );
};

export default FormIntegerField;
