import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import EmptyState from '../../../components/EmptyState';
import SpotIllustration from '../../../components/illustrations/SpotIllustration';
import NewProfileSheet from '../../../components/profiles/NewProfileSheet';

const MissingProfileState = () => {
  const { t } = useTranslation('health', { keyPrefix: 'noProfile' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<SpotIllustration icon="account-heart-outline" />}
        title={t('title')}
        message={t('message')}
        action={{ label: t('action'), onPress: () => setIsSheetVisible(true) }}
      />
      <NewProfileSheet
        isSelf
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});

export default MissingProfileState;
