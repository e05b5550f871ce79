import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import FormDateField from '../../../components/form/FormDateField';
import FormSwitchRow from '../../../components/form/FormSwitchRow';
import FormTimeField from '../../../components/form/FormTimeField';
import { getTodayDate } from '../../../utils/dates';
import { joinInstant } from './adviceForm';

/** Edits the optional instant `name`, a `{isEnabled, date, time}`. `validate(instant, formValues)` runs once it is complete. */
const InstantFields = ({ control, name, validate }) => {
  const { t } = useTranslation('advice');
  const isEnabled = useWatch({ control, name: `${name}.isEnabled` });

  const validateInstant = (_time, formValues) => {
    const instant = joinInstant(formValues[name]);
    return instant === null || validate(instant, formValues);
  };

  return (
    <Card>
      <FormSwitchRow
        control={control}
        name={`${name}.isEnabled`}
        title={t(`editor.${name}.title`)}
        subtitle={t(`editor.${name}.hint`)}
      />
      {isEnabled && (
        <>
          <FormDateField
            control={control}
            name={`${name}.date`}
            label={t(`editor.${name}.date`)}
            minimumDate={getTodayDate()}
            rules={{ required: t('common:validation.dateRequired') }}
          />
          <FormTimeField
            control={control}
            name={`${name}.time`}
            label={t(`editor.${name}.time`)}
            validate={validateInstant}
          />
        </>
      )}
    </Card>
  );
};

export default InstantFields;
