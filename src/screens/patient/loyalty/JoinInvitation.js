import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useJoinLoyaltyProgramMutation } from '../../../api/loyalty';
import EmptyState from '../../../components/EmptyState';
import ErrorBanner from '../../../components/ErrorBanner';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import SelfProfileButton from '../../../components/profiles/SelfProfileButton';
import { spacing } from '../../../styles/metrics';

const JoinInvitation = ({
  pharmacy: { id, name, loyaltyEnabled },
  isLoading,
}) => {
  const { t } = useTranslation('loyalty');
  const [joinProgram, { error }] = useJoinLoyaltyProgramMutation();
  const textKey = loyaltyEnabled ? 'join' : 'disabled';

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<SpotIllustration icon="star-four-points-outline" />}
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`, { name })}
      />
      <ErrorBanner error={error} />
      {loyaltyEnabled && (
        <SelfProfileButton
          label={t('join.action')}
          isLoading={isLoading}
          onPress={() => joinProgram({ pharmacyId: id })}
        />
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

export default JoinInvitation;
