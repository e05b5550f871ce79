import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import PageThumbnails from '../../../components/prescriptions/PageThumbnails';
import { spacing } from '../../../styles/metrics';

const PagesCard = ({ pages, note }) => {
  const { t } = useTranslation('prescriptions');

  return (
    <Card style={styles.card}>
      <View style={styles.pages}>
        <PageThumbnails pages={pages} />
      </View>
      {note && (
        <View style={styles.note}>
          <AppText variant="caption" color="textMuted">
            {t('detail.note')}
          </AppText>
          <AppText>{note}</AppText>
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  pages: { flexShrink: 1 },
  note: { flexGrow: 1, flexBasis: 140 },
});

export default PagesCard;
