import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import WelcomeIllustration from '../../components/illustrations/WelcomeIllustration';
import Logo from '../../components/Logo';
import useIsShortWindow from '../../hooks/useIsShortWindow';
import createThemedStyles from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/metrics';

const WelcomeScreen = ({ navigation }) => {
  const styles = useStyles();
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isShortWindow = useIsShortWindow();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar barStyle="dark-content" />}
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <WelcomeIllustration size={Math.round(height / 3)} />
        </View>
        <View style={styles.introduction}>
          <View style={styles.brand}>
            <Logo />
            <AppText variant="title">{t('common:appName')}</AppText>
          </View>
          <AppText
            role="heading"
            variant={isShortWindow ? 'title' : 'display'}
            align="center"
          >
            {t('welcome.title')}
          </AppText>
          <AppText
            variant={isShortWindow ? 'secondary' : 'body'}
            color="textMuted"
            align="center"
          >
            {t('welcome.message')}
          </AppText>
        </View>
        <View style={styles.actions}>
          <Button
            label={t('actions.createAccount')}
            onPress={() => navigation.navigate('SignUp')}
          />
          <Button
            variant="secondary"
            label={t('actions.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </View>
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  statusBarBackground: { backgroundColor: colors.primary },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
    backgroundColor: colors.primary,
  },
  introduction: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  actions: {
    gap: spacing.md,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
}));

export default WelcomeScreen;
