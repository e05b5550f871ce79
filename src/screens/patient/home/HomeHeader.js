import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import IconButton from '../../../components/IconButton';
import Logo from '../../../components/Logo';
import NotificationBell from '../../../components/notifications/NotificationBell';
import ProfileAvatar from '../../../components/profiles/ProfileAvatar';
import TabHeader from '../../../components/TabHeader';
import Touchable from '../../../components/Touchable';
import { selectSelfProfile } from '../../../redux/selectors/profiles';

const HomeHeader = () => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const profile = useSelector(selectSelfProfile);
  const openAccount = () => navigation.navigate('Account');

  return (
    <TabHeader
      title={
        profile
          ? t('greeting', { name: profile.firstName })
          : t('anonymousGreeting')
      }
      leading={<Logo size={32} />}
      actions={
        <>
          <NotificationBell />
          {profile ? (
            <Touchable aria-label={t('account:title')} onPress={openAccount}>
              <ProfileAvatar profile={profile} />
            </Touchable>
          ) : (
            <IconButton
              icon="account-circle-outline"
              label={t('account:title')}
              onPress={openAccount}
            />
          )}
        </>
      }
    />
  );
};

export default HomeHeader;
