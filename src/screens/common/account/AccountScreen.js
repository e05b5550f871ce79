import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import SignOutButton from '../../../components/account/SignOutButton';
import AppText from '../../../components/AppText';
import RowGroup from '../../../components/RowGroup';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useConfig from '../../../hooks/useConfig';
import { selectUser } from '../../../redux/slices/sessionSlice';
import DeviceUnlockRow from './DeviceUnlockRow';
import IdentityCard from './IdentityCard';
import LinkRow from './LinkRow';
import PreferencesGroup from './PreferencesGroup';
import PrivacyGroup from './PrivacyGroup';
import ShopGroup from './ShopGroup';

const AccountScreen = () => {
  const { t } = useTranslation('account');
  const { appVersion } = useConfig();
  const user = useSelector(selectUser);
  const isPatient = user.role === 'patient';

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      <IdentityCard user={user} />
      {isPatient && (
        <RowGroup title={t('groups.family')}>
          <LinkRow
            to="Profiles"
            icon="account-multiple-outline"
            tone="primary"
            title={t('profiles:list.title')}
          />
          <LinkRow
            to="AppointmentList"
            icon="calendar-check-outline"
            tone="primary"
            title={t('appointments:list.title')}
          />
        </RowGroup>
      )}
      {isPatient && <ShopGroup />}
      <PreferencesGroup />
      <RowGroup title={t('groups.security')}>
        <LinkRow
          to="ChangePassword"
          icon="key-outline"
          tone="success"
          title={t('password.title')}
        />
        <LinkRow
          to="Devices"
          icon="cellphone-link"
          tone="success"
          title={t('devices.title')}
        />
        <DeviceUnlockRow userId={user.id} />
      </RowGroup>
      <PrivacyGroup isPatient={isPatient} />
      <SignOutButton variant="dangerText" icon="logout" />
      <AppText variant="caption" color="textMuted" align="center">
        {t('version', { version: appVersion })}
      </AppText>
    </ScrollScreen>
  );
};

export default AccountScreen;
