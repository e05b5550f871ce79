import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAdapters from '../../hooks/useAdapters';
import { getTodayDate } from '../../utils/dates';
import Button from '../Button';

const getDefaultDate = ({ minimumDate, maximumDate }) => {
  const today = getTodayDate();
  if (minimumDate && today < minimumDate) {
    return minimumDate;
  }
  return maximumDate && today > maximumDate ? maximumDate : today;
};

/** An inline picker reports each turn of a wheel, so the date counts only once it is confirmed. */
const InlineDatePicker = ({ value, onConfirm, ...pickerProps }) => {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters().datePicker;
  const [selectedDate, setSelectedDate] = useState(
    value ?? getDefaultDate(pickerProps),
  );

  return (
    <>
      <DatePicker
        {...pickerProps}
        value={selectedDate}
        onChange={setSelectedDate}
      />
      <Button
        label={t('actions.done')}
        onPress={() => onConfirm(selectedDate)}
      />
    </>
  );
};

export default InlineDatePicker;
