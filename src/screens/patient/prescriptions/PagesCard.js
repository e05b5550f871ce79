import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import PageThumbnails from '../../../components/prescriptions/PageThumbnails';
import { spacing } from '../../../styles/metrics';
import useFontScale from '../../../hooks/useFontScale';

const MIN_TEXT_WIDTH = 140;

const PagesCard = ({ pages, note }) => {
  const { t } = useTranslation('prescriptions');

  const { fontScale } = useFontScale();

  return (
    <Card style={styles.card}>
      <View style={styles.pages}>
        <PageThumbnails pages={pages} />
      </View>
      <View style={[styles.texts, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText variant="caption" color="textMuted">
          {note ? t('detail.note') : t('pageCount', { count: pages.length })}
        </AppText>
        <AppText color={note ? 'text' : 'textMuted'}>
          {note || t('detail.pagesHint')}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  pages: { flexShrink: 1 },
  texts: { flexGrow: 1, flexShrink: 1 },
});

export default PagesCard;
