import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ScreenHeader from '../../components/ScreenHeader';
import ScrollScreen from '../../components/ScrollScreen';
import { spacing } from '../../styles/metrics';

const DOCUMENT_ICONS = {
  terms: 'file-document-outline',
  privacy: 'shield-lock-outline',
};

const LegalTextScreen = ({ route }) => {
  const documentName = route.params.document;
  const { t } = useTranslation('legal', { keyPrefix: documentName });
  const sections = Object.values(t('sections', { returnObjects: true }));

  return (
    <ScrollScreen
      background="surface"
      header={<ScreenHeader title={t('title')} />}
      contentStyle={styles.content}
    >
      <Banner icon={DOCUMENT_ICONS[documentName]} message={t('summary')} />
      {sections.map(({ heading, body }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="heading">
            {heading}
          </AppText>
          <AppText selectable style={styles.body}>
            {body}
          </AppText>
        </View>
      ))}
    </ScrollScreen>
  );
};

const styles = StyleSheet.create({
  content: {
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  section: { gap: spacing.sm },
  body: { lineHeight: 24 },
});

export default LegalTextScreen;
