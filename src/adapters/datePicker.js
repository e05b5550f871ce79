import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import useTheme from '../styles/useTheme';
import { ignoreError } from '../utils/errors';
import { showErrorToast } from '../utils/toasts';

// `parseISO` reads a date as local midnight; `new Date` would read it as UTC and shift the day.
const parseDate = date => (date ? parseISO(date) : undefined);

const buildPickerOptions = ({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}) => ({
  mode: 'date',
  value: parseDate(value) ?? new Date(),
  minimumDate: parseDate(minimumDate),
  maximumDate: parseDate(maximumDate),
  onValueChange: (_event, date) => onChange(lightFormat(date, 'yyyy-MM-dd')),
  onDismiss,
});

const InlineDatePicker = props => {
  const { i18n } = useTranslation();
  const { isDark } = useTheme();

  return (
    <DateTimePicker
      {...buildPickerOptions(props)}
      display="spinner"
      locale={i18n.language}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={props.label}
    />
  );
};

// The library's component reopens the dialog, and so resets the selection, on each render with new handlers.
const DialogDatePicker = props => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...buildPickerOptions(props),
      onError: error => {
        showErrorToast(error);
        props.onDismiss();
      },
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss('date').catch(ignoreError);
    };
  }, []);

  return null;
};

const isDialog = Platform.OS === 'android';

export const datePicker = {
  DatePicker: isDialog ? DialogDatePicker : InlineDatePicker,
  isDialog,
};
