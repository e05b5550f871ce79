import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import PrivateImage from '../../../components/images/PrivateImage';
import Touchable from '../../../components/Touchable';
import createThemedStyles from '../../../styles/createThemedStyles';
import { radii, spacing } from '../../../styles/metrics';
import { MAX_PAGE_COUNT } from '../../../utils/prescriptions';
import PageActionSheet from './PageActionSheet';
import { MAX_COMPACT_FONT_SCALE } from '../../../styles/typography';

const PageGrid = ({ pages }) => {
  const { t } = useTranslation('scan');
  const navigation = useNavigation();
  const styles = useStyles();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openActions = index => {
    setSelectedIndex(index);
    setIsSheetVisible(true);
  };

  return (
    <View style={styles.grid}>
      {pages.map((page, index) => (
        <View key={page.uri} style={styles.cell}>
          <Touchable
            aria-label={t('review.editPage', { number: index + 1 })}
            onPress={() => openActions(index)}
            style={styles.tile}
          >
            <PrivateImage source={page} style={StyleSheet.absoluteFill} />
            <View style={styles.editMark}>
              <Icon name="crop-rotate" size={18} color="textMuted" />
            </View>
            <View style={styles.number}>
              <AppText variant="caption" color="surface" align="center">
                {index + 1}
              </AppText>
            </View>
          </Touchable>
        </View>
      ))}
      {pages.length < MAX_PAGE_COUNT && (
        <View style={styles.cell}>
          <Touchable
            onPress={() => navigation.navigate('ScanCamera')}
            style={[styles.tile, styles.addTile]}
          >
            <Icon name="camera-plus-outline" size={28} color="primaryText" />
            <AppText
              variant="secondaryStrong"
              color="primaryText"
              align="center"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {t('review.addPage')}
            </AppText>
          </Touchable>
        </View>
      )}
      <PageActionSheet
        isVisible={isSheetVisible}
        pages={pages}
        index={selectedIndex}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { width: '33.33%', padding: spacing.md / 2 },
  tile: { aspectRatio: 0.73 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.badge,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primaryText,
    backgroundColor: colors.primaryTint,
  },
  editMark: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 6,
    borderRadius: radii.sheet,
    backgroundColor: colors.neutralTint,
  },
  number: {
    position: 'absolute',
    bottom: 6,
    left: 6,
    minWidth: 24,
    padding: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.text,
  },
}));

export default PageGrid;
