import { useState } from 'react';

/** Returns `[isFocused, focusHandlers]`. The handlers also call `onFocus` and `onBlur`. */
const useFocusState = ({ onFocus, onBlur } = {}) => {
  const [isFocused, setIsFocused] = useState(false);

  const focusHandlers = {
    onFocus: event => {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur: event => {
      setIsFocused(false);
      onBlur?.(event);
    },
  };

  return [isFocused, focusHandlers];
};

export default useFocusState;
