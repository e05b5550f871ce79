const INPUT_STYLE = {
  border: '1px solid #8C9194',
  borderRadius: 12,
  font: '16px Lato-Regular',
  padding: 16,
};

const DatePicker = ({ value, minimumDate, maximumDate, label, onChange }) => (
  <input
    type="date"
    required
    aria-label={label}
    defaultValue={value ?? ''}
    min={minimumDate}
    max={maximumDate}
    // A native picker cannot produce a partial or out-of-range date.
    onChange={({ target }) => target.validity.valid && onChange(target.value)}
    style={INPUT_STYLE}
  />
);

export default DatePicker;
