import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/metrics';
import { formatDay } from '../../utils/dates';
import AppText from '../AppText';
import Divider from '../Divider';
import IconTile from '../IconTile';

const AdviceArticle = ({ advice: { title, body, publishedAt } }) => {
  const { t } = useTranslation('advice');

  return (
    <View style={styles.article}>
      <IconTile icon="lightbulb-on-outline" tone="success" size={56} />
      <View style={styles.titles}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t('published', { day: formatDay(publishedAt) })}
        </AppText>
      </View>
      <Divider />
      {body.split(/\n\s*\n/).map((paragraph, index) => (
        <AppText key={index} selectable style={styles.paragraph}>
          {paragraph}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  article: { gap: spacing.lg, paddingBottom: spacing.lg },
  titles: { gap: spacing.xs },
  paragraph: { fontSize: 17, lineHeight: 27 },
});

export default AdviceArticle;
