import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import SpotIllustration from '../../components/illustrations/SpotIllustration';
import ScrollScreen from '../../components/ScrollScreen';

const ResetCompleteScreen = ({ navigation, route }) => {
  const { t } = useTranslation('auth');

  return (
    <ScrollScreen background="surface">
      <EmptyState
        illustration={
          <SpotIllustration icon="lock-check-outline" tone="success" />
        }
        title={t('reset.completeTitle')}
        message={t('reset.completeMessage')}
        action={{
          label: t('actions.signIn'),
          onPress: () => navigation.replace('SignIn', route.params),
        }}
      />
    </ScrollScreen>
  );
};

export default ResetCompleteScreen;
