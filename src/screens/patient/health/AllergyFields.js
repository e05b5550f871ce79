import { useTranslation } from 'react-i18next';

import FormChoiceField from '../../../components/form/FormChoiceField';
import FormLimitedTextField from '../../../components/form/FormLimitedTextField';
import {
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  SEVERITIES,
} from '../../../utils/healthRecords';
import Card from '../../../components/Card';

const AllergyFields = ({ form: { control } }) => {
  const { t } = useTranslation('health');

  return (
    <Card>
      <FormLimitedTextField
        control={control}
        name="substance"
        label={t('allergy.substance')}
        hint={t('allergy.substanceHint')}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormChoiceField
        control={control}
        name="severity"
        label={t('allergy.severity')}
        options={Object.keys(SEVERITIES).map(value => ({
          value,
          label: t(`severities.${value}`),
        }))}
        rules={{ required: t('allergy.severityRequired') }}
      />
      <FormLimitedTextField
        control={control}
        name="notes"
        label={t('allergy.notes')}
        hint={t('allergy.notesHint')}
        maxLength={MAX_TEXT_LENGTH}
        isOptional
        multiline
      />
    </Card>
  );
};

export default AllergyFields;
