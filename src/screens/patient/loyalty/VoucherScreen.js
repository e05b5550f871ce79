import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import CodeCard from '../../../components/codes/CodeCard';
import EmptyState from '../../../components/EmptyState';
import IconTile from '../../../components/IconTile';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import QueryFallback from '../../../components/QueryFallback';
import ScreenHeader from '../../../components/ScreenHeader';
import ScrollScreen from '../../../components/ScrollScreen';
import useLoyaltyCardsQuery from '../../../hooks/useLoyaltyCardsQuery';
import { spacing } from '../../../styles/metrics';
import CodeSkeleton from '../../../components/codes/CodeSkeleton';

const VoucherScreen = ({ navigation, route }) => {
  const { t } = useTranslation('loyalty');
  const query = useLoyaltyCardsQuery();
  const card = query.currentData?.find(
    ({ pharmacyId }) => pharmacyId === route.params.pharmacyId,
  );
  const voucher = card?.vouchers.find(
    ({ id }) => id === route.params.voucherId,
  );

  const renderContent = () => {
    if (voucher) {
      return (
        <Card style={styles.card}>
          <IconTile icon="gift-outline" tone="success" size={56} />
          <AppText role="heading" variant="title" align="center">
            {voucher.title}
          </AppText>
          <AppText color="textMuted" align="center">
            {t('voucher.instructions', { name: card.pharmacyName })}
          </AppText>
          <CodeCard kind="voucher" code={voucher.code} />
        </Card>
      );
    }
    if (query.isFetching || query.isError) {
      return <QueryFallback query={query} skeleton={<CodeSkeleton />} />;
    }
    // A card lists only its unused vouchers, and is itself absent while the program is disabled.
    const textKey = card ? 'voucher.used' : 'disabled';
    return (
      <EmptyState
        illustration={
          <SpotIllustration icon="gift-open-outline" tone="success" />
        }
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
        action={{
          label: t('common:actions.done'),
          onPress: () => navigation.goBack(),
        }}
      />
    );
  };

  return (
    <ScrollScreen header={<ScreenHeader title={t('voucher.title')} />}>
      {renderContent()}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: spacing.xl },
});

export default VoucherScreen;
