import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateStaffPharmacyMutation } from '../../../api/pharmacies';
import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import EditorLayout from '../../../components/EditorLayout';
import ScreenHeader from '../../../components/ScreenHeader';
import {
  formatWeekdayTitle,
  getDayIntervals,
  WEEKDAYS,
} from '../../../utils/openingHours';
import { showInfoToast, showSuccessToast } from '../../../utils/toasts';
import IntervalFields from './IntervalFields';

const MONDAY = 1;
const TUESDAY_TO_FRIDAY = [2, 3, 4, 5];

const getFieldName = weekday => `weekday${weekday}`;

const buildFormValues = openingHours =>
  Object.fromEntries(
    WEEKDAYS.map(weekday => [
      getFieldName(weekday),
      getDayIntervals(openingHours, weekday),
    ]),
  );

const buildOpeningHours = values =>
  WEEKDAYS.flatMap(weekday =>
    values[getFieldName(weekday)].map(interval => ({ weekday, ...interval })),
  );

const OpeningHoursEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation('pharmacies');
  const [updatePharmacy] = useUpdateStaffPharmacyMutation();
  const form = useForm({
    defaultValues: buildFormValues(route.params.openingHours),
  });

  const saveHours = async values => {
    await updatePharmacy({
      body: { openingHours: buildOpeningHours(values) },
    }).unwrap();
    navigation.popToTop();
    showSuccessToast(t('staff.saved'));
  };

  const copyMonday = () => {
    const intervals = form.getValues(getFieldName(MONDAY));
    TUESDAY_TO_FRIDAY.forEach(weekday =>
      form.setValue(getFieldName(weekday), intervals, { shouldDirty: true }),
    );
    showInfoToast(t('hours.copied'));
  };

  return (
    <EditorLayout
      form={form}
      header={<ScreenHeader title={t('hours.title')} />}
      onSubmit={saveHours}
    >
      <Banner message={t('hours.hint')} />
      {WEEKDAYS.map(weekday => (
        <Card key={weekday}>
          <IntervalFields
            control={form.control}
            name={getFieldName(weekday)}
            title={formatWeekdayTitle(weekday)}
            action={
              weekday === MONDAY && {
                label: t('hours.copy'),
                onPress: copyMonday,
              }
            }
          />
        </Card>
      ))}
    </EditorLayout>
  );
};

export default OpeningHoursEditorScreen;
