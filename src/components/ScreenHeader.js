import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../styles/metrics';
import HeaderTitle from './HeaderTitle';
import IconButton from './IconButton';

const ScreenHeader = ({ title, subtitle, actions }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon="arrow-left"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <HeaderTitle
        variant="heading"
        title={title}
        subtitle={subtitle}
        style={!actions && styles.lastTitle}
      />
      {actions}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: spacing.xs,
  },
  lastTitle: { paddingRight: 10 },
});

export default ScreenHeader;
