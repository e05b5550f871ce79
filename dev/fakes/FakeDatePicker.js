import { TextInput } from 'react-native';

/** A test picks a date with `fireEvent.changeText(screen.getByTestId('date-picker'), '1951-02-14')`. */
const FakeDatePicker = ({ value, label, onChange }) => (
  <TextInput
    testID="date-picker"
    aria-label={label}
    value={value ?? ''}
    onChangeText={onChange}
  />
);

export default FakeDatePicker;
