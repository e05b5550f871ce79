import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import CodeCard from '../../../components/codes/CodeCard';
import GradientCard from '../../../components/GradientCard';
import Logo from '../../../components/Logo';
import { radii, spacing } from '../../../styles/metrics';
import ClampedText from '../../../components/ClampedText';
import useFontScale from '../../../hooks/useFontScale';

// The code moves under the balance when it would leave it less than this.
const MIN_BALANCE_WIDTH = 96;

const MemberCard = ({ card, onPress }) => {
  const { t } = useTranslation('loyalty');
  const { fontScale } = useFontScale();

  return (
    <GradientCard onPress={onPress} style={styles.card}>
      <View
        style={[styles.summary, { flexBasis: MIN_BALANCE_WIDTH * fontScale }]}
      >
        <View style={styles.brand}>
          <Logo size={24} color="onPrimary" crossColor="primary" />
          <AppText variant="heading" color="onPrimary">
            {t('common:appName')}
          </AppText>
        </View>
        <View accessible aria-label={t('points', { count: card.points })}>
          <AppText
            variant="display"
            color="onPrimary"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.balance}
          >
            {t('balance', { count: card.points })}
          </AppText>
          <AppText variant="bodyStrong" color="onPrimary">
            {t('pointUnit', { count: card.points })}
          </AppText>
        </View>
        <ClampedText variant="secondary" color="onPrimary">
          {card.pharmacyName}
        </ClampedText>
      </View>
      <CodeCard kind="member" code={card.memberCode} isCompact />
    </GradientCard>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.sheet,
  },
  summary: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  balance: { fontSize: 42, lineHeight: 50 },
});

export default MemberCard;
