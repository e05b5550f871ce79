import { useState } from 'react';
import { parseTimeOfDay } from '../../utils/timeOfDay';
import TextField from './TextField';

const MAX_TEXT_LENGTH = '08 h 30'.length;

/** `onChange` receives "HH:MM", or the text as typed while it is not a time. `allowsEndOfDay` admits "24:00". */
const TimeField = ({
  value,
  onChange,
  onBlur,
  allowsEndOfDay,
  ...fieldProps
}) => {
  // Shown until the field loses focus, so that "8" does not become "08:00" under the caret.
  const [typedText, setTypedText] = useState(null);
  const convertToValue = text =>
    parseTimeOfDay(text, { allowsEndOfDay }) ?? text;
  const isTyping = typedText !== null && convertToValue(typedText) === value;

  const handleChangeText = text => {
    setTypedText(text);
    onChange(convertToValue(text));
  };

  const handleBlur = event => {
    setTypedText(null);
    onBlur?.(event);
  };

  return (
    <TextField
      value={isTyping ? typedText : value}
      onChangeText={handleChangeText}
      onBlur={handleBlur}
      placeholder="08:30"
      inputMode="numeric"
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      {...fieldProps}
    />
  );
};

export default TimeField;
