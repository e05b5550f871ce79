import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ListRow from '../../../components/ListRow';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import ConfirmSheet from '../../../components/sheets/ConfirmSheet';
import { selectOutboxEntries } from '../../../redux/slices/outboxSlice';
import { selectUser } from '../../../redux/slices/sessionSlice';
import { signOut } from '../../../sync/session';

const AccountScreen = () => {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const unsentCount = useSelector(selectOutboxEntries).length;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <Card>
        <ListRow
          icon="email-outline"
          tone="info"
          title={user.email}
          subtitle={user.pharmacyName}
        />
      </Card>
      <Button
        variant="dangerText"
        icon="logout"
        label={t('signOut.action')}
        onPress={() => setIsConfirming(true)}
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
    </ScrollScreen>
  );
};

export default AccountScreen;
