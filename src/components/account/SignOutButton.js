import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectOutboxEntries } from '../../redux/slices/outboxSlice';
import { signOut } from '../../sync/session';
import Button from '../Button';
import ConfirmSheet from '../sheets/ConfirmSheet';

/** Signs out after a confirmation that warns about unsent work. */
const SignOutButton = buttonProps => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectOutboxEntries).length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
        {...buttonProps}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('signOut.title')}
        message={
          unsentCount > 0
            ? t('signOut.unsentWork', { count: unsentCount })
            : t('signOut.message')
        }
        confirmLabel={t('signOut.action')}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
};

export default SignOutButton;
