import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import FormChoiceField from '../../../components/form/FormChoiceField';
import FormDateField from '../../../components/form/FormDateField';
import FormLimitedTextField from '../../../components/form/FormLimitedTextField';
import FormTimeField from '../../../components/form/FormTimeField';
import { getTodayDate } from '../../../utils/dates';
import { MAX_TEXT_LENGTH, MIN_DATE } from '../../../utils/healthRecords';
import {
  ENTRY_KINDS,
  formatUnit,
  isNumericKind,
} from '../../../utils/measurements';
import MeasurementField from './MeasurementField';
import Card from '../../../components/Card';

const HealthEntryFields = ({ form: { control } }) => {
  const { t } = useTranslation('health');
  const kind = useWatch({ control, name: 'kind' });

  return (
    <Card>
      <FormChoiceField
        control={control}
        name="kind"
        label={t('healthEntry.kind')}
        options={Object.keys(ENTRY_KINDS).map(value => ({
          value,
          label: t(`kinds.${value}`),
        }))}
      />
      {ENTRY_KINDS[kind].components.map(component => (
        <MeasurementField
          key={component.name}
          control={control}
          component={component}
          unit={formatUnit(kind)}
        />
      ))}
      {!isNumericKind(kind) && (
        <FormLimitedTextField
          control={control}
          name="text"
          label={t(`healthEntry.textLabels.${kind}`)}
          maxLength={MAX_TEXT_LENGTH}
          multiline={kind === 'note'}
        />
      )}
      <FormDateField
        control={control}
        name="date"
        label={t('healthEntry.date')}
        minimumDate={MIN_DATE}
        maximumDate={getTodayDate()}
      />
      <FormTimeField
        control={control}
        name="time"
        label={t('healthEntry.time')}
      />
    </Card>
  );
};

export default HealthEntryFields;
