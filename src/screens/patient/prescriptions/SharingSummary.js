import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import InlineQueryFallback from '../../../components/InlineQueryFallback';
import ListRow from '../../../components/ListRow';
import SharingBadge from '../../../components/SharingBadge';
import useConsentsQuery from '../../../hooks/useConsentsQuery';
import { findGrant } from '../../../utils/consents';
import { HEALTH_CATEGORIES } from '../../../utils/healthRecords';
import RowSkeleton from '../../../components/skeletons/RowSkeleton';
import { spacing } from '../../../styles/metrics';

/** What `pharmacy` will see once it has the prescription. */
const SharingSummary = ({ pharmacy }) => {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const query = useConsentsQuery();

  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('summary.title')}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {t('summary.message')}
      </AppText>
      {query.currentData ? (
        <View>
          {Object.keys(HEALTH_CATEGORIES).map(category => (
            <ListRow
              key={category}
              accessible
              style={styles.row}
              title={t(`categories.${category}`)}
              trailing={
                <SharingBadge
                  isShared={Boolean(
                    findGrant(query.currentData, pharmacy.id, category),
                  )}
                />
              }
            />
          ))}
        </View>
      ) : (
        <InlineQueryFallback
          query={query}
          skeleton={<RowSkeleton leading={null} hasBadge />}
        />
      )}
      <Button
        size="compact"
        variant="tinted"
        label={t('summary.action')}
        onPress={() => navigation.navigate('Sharing', { pharmacy })}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm },
});

export default SharingSummary;
