import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import useAdapters from '../../hooks/useAdapters';
import { spacing } from '../../styles/metrics';
import { formatCalendarDate } from '../../utils/dates';
import AppText from '../AppText';
import Icon from '../Icon';
import BottomSheet from '../sheets/BottomSheet';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';
import InlineDatePicker from './InlineDatePicker';

/** `value`, `minimumDate` and `maximumDate` are "YYYY-MM-DD". */
const DateField = ({
  label,
  value,
  onChange,
  minimumDate,
  maximumDate,
  error,
  hint,
  style,
}) => {
  const { DatePicker, isDialog } = useAdapters().datePicker;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const formattedDate = value ? formatCalendarDate(value) : null;
  const pickerProps = { label, value: value || null, minimumDate, maximumDate };

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const closePicker = () => setIsPickerOpen(false);

  const confirmDate = date => {
    closePicker();
    onChange(date);
  };

  return (
    <FieldFrame
      label={label}
      hasValue={Boolean(value)}
      isFocused={isPickerOpen}
      error={error}
      hint={hint}
      style={style}
    >
      <Touchable
        aria-label={value ? `${label}, ${formattedDate}` : label}
        accessibilityHint={error || hint}
        onPress={openPicker}
        style={styles.control}
      >
        <AppText style={styles.value}>{formattedDate ?? ' '}</AppText>
        <Icon name="calendar-blank-outline" color="textMuted" />
      </Touchable>
      {isDialog ? (
        isPickerOpen && (
          <DatePicker
            {...pickerProps}
            onChange={confirmDate}
            onDismiss={closePicker}
          />
        )
      ) : (
        <BottomSheet
          isVisible={isPickerOpen}
          title={label}
          onClose={closePicker}
        >
          <InlineDatePicker
            {...pickerProps}
            onConfirm={confirmDate}
            onDismiss={closePicker}
          />
        </BottomSheet>
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  control: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
  },
  value: { flex: 1 },
});

export default DateField;
