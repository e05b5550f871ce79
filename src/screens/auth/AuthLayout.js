import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PasswordErrorBanner from '../../components/account/PasswordErrorBanner';
import AppText from '../../components/AppText';
import Logo from '../../components/Logo';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollScreen from '../../components/ScrollScreen';
import useIsShortWindow from '../../hooks/useIsShortWindow';
import { spacing } from '../../styles/metrics';

/** The frame of the signed-out forms. It scrolls to `error` when one appears. */
const AuthLayout = ({ title, subtitle, error, children }) => {
  const isShortWindow = useIsShortWindow();
  const scrollViewRef = useRef(null);

  useEffect(() => {
    if (error) {
      scrollViewRef.current.scrollTo({ y: 0, animated: false });
    }
  }, [error]);

  return (
    <ScrollScreen
      ref={scrollViewRef}
      background="surface"
      header={<ScreenHeader />}
      contentStyle={styles.content}
    >
      {!isShortWindow && <Logo size={48} />}
      <View style={styles.titles}>
        <AppText role="heading" variant={isShortWindow ? 'title' : 'display'}>
          {title}
        </AppText>
        <AppText color="textMuted">{subtitle}</AppText>
      </View>
      <PasswordErrorBanner error={error} />
      {children}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  titles: { gap: 6, marginVertical: spacing.xs },
});

export default AuthLayout;
