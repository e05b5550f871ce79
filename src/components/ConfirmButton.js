import { useState } from 'react';

import { showErrorToast } from '../utils/toasts';
import Button from './Button';
import ConfirmSheet from './sheets/ConfirmSheet';

/**
 * A destructive action that asks first, runs `onConfirm` and shows the error that it rejects with.
 * `confirmation` holds the texts of the ConfirmSheet, and other props go to `Trigger`.
 */
const ConfirmButton = ({
  Trigger = Button,
  confirmation,
  onConfirm,
  ...triggerProps
}) => {
  const [isConfirming, setIsConfirming] = useState(false);

  const runAction = async () => {
    await onConfirm().catch(showErrorToast);
    setIsConfirming(false);
  };

  return (
    <>
      <Trigger onPress={() => setIsConfirming(true)} {...triggerProps} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        onConfirm={runAction}
        onClose={() => setIsConfirming(false)}
        {...confirmation}
      />
    </>
  );
};

export default ConfirmButton;
