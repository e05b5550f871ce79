import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useCheckPasswordMutation } from '../../api/account';
import PasswordPrompt from '../../components/account/PasswordPrompt';
import SignOutButton from '../../components/account/SignOutButton';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import SpotIllustration from '../../components/illustrations/SpotIllustration';
import ScrollScreen from '../../components/ScrollScreen';
import { selectUser } from '../../redux/slices/sessionSlice';
import { spacing } from '../../styles/metrics';
import useTheme from '../../styles/useTheme';
import { unlockApp } from '../../sync/appLock';
import {
  selectIsDeviceUnlockEnabled,
  unlockWithDevice,
} from '../../sync/deviceUnlock';

/** Keeps Android's back button from reaching the screens behind the lock. */
const exitApp = () => {
  BackHandler.exitApp();
  return true;
};

const LockScreen = () => {
  const { t } = useTranslation('auth');
  const { isDark } = useTheme();
  const dispatch = useDispatch();
  const { email } = useSelector(selectUser);
  const isDeviceUnlockEnabled = useSelector(selectIsDeviceUnlockEnabled);
  const [checkPassword] = useCheckPasswordMutation();
  const [hasDeviceFailed, setHasDeviceFailed] = useState(false);

  const submitPassword = async password => {
    await checkPassword({ body: { password } }).unwrap();
    await dispatch(unlockApp());
  };

  const promptDevice = () =>
    dispatch(unlockWithDevice()).catch(() => setHasDeviceFailed(true));

  const handleMount = useEffectEvent(() => {
    Keyboard.dismiss();
    if (isDeviceUnlockEnabled) {
      promptDevice();
    }
  });

  useEffect(() => {
    handleMount();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      exitApp,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollScreen background="surface" contentStyle={styles.content}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState
        illustration={<SpotIllustration icon="lock-outline" />}
        title={t('lock.title')}
        message={t('lock.message', { email })}
      />
      <View style={styles.form}>
        {hasDeviceFailed && (
          <Banner
            role="alert"
            tone="warning"
            message={t('lock.deviceFailed')}
          />
        )}
        <PasswordPrompt
          submitLabel={t('lock.submit')}
          onSubmit={submitPassword}
        />
        {isDeviceUnlockEnabled && (
          <Button
            variant="secondary"
            icon="fingerprint"
            label={t('lock.useDevice')}
            onPress={promptDevice}
          />
        )}
      </View>
      <SignOutButton variant="text" size="compact" />
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl },
  form: { gap: spacing.md },
});

export default LockScreen;
