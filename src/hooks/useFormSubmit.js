import { useState } from 'react';
import { Keyboard } from 'react-native';
import usePendingAction from './usePendingAction';

/**
 * Gives the button and the return key of a react-hook-form `form` one `submitForm`,
 * which runs `onSubmit(values)` once at a time and keeps what it throws in `submitError`.
 */
const useFormSubmit = (form, onSubmit) => {
  const [submitError, setSubmitError] = useState(null);

  const submitValues = async values => {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      setSubmitError(error);
    }
  };

  const [submitForm, isSubmitting] = usePendingAction(() => {
    setSubmitError(null);
    return form.handleSubmit(submitValues)();
  });

  return { submitForm, isSubmitting, submitError };
};

export default useFormSubmit;
