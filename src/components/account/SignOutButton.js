import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { selectOutboxEntries } from '../../redux/slices/outboxSlice';
import { signOut } from '../../sync/session';
import ConfirmButton from '../ConfirmButton';

/** Signs out after a confirmation that warns about unsent work. */
const SignOutButton = buttonProps => {
  const { t } = useTranslation('account', { keyPrefix: 'signOut' });
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectOutboxEntries).length;
  const message =
    unsentCount > 0 ? t('unsentWork', { count: unsentCount }) : t('message');

  return (
    <ConfirmButton
      label={t('action')}
      confirmation={{ title: t('title'), message, confirmLabel: t('action') }}
      onConfirm={() => dispatch(signOut())}
      {...buttonProps}
    />
  );
};

export default SignOutButton;
