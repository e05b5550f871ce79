import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import createThemedStyles from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/metrics';
import { getMaxZoom, MAP_ATTRIBUTION, MIN_ZOOM } from '../../utils/mapCamera';
import AppText from '../AppText';
import Divider from '../Divider';
import IconButton from '../IconButton';

const MapControls = ({ camera, position, onCameraChange }) => {
  const { t } = useTranslation('pharmacies');
  const styles = useStyles();
  const changeZoom = step =>
    onCameraChange({ ...camera, zoom: Math.round(camera.zoom) + step });

  return (
    <>
      <AppText
        variant="caption"
        color="textMuted"
        allowFontScaling={false}
        style={styles.attribution}
      >
        {MAP_ATTRIBUTION}
      </AppText>
      <View style={styles.buttons}>
        <IconButton
          icon="plus"
          label={t('map.zoomIn')}
          disabled={camera.zoom >= getMaxZoom(camera)}
          onPress={() => changeZoom(1)}
        />
        <Divider />
        <IconButton
          icon="minus"
          label={t('map.zoomOut')}
          disabled={camera.zoom <= MIN_ZOOM}
          onPress={() => changeZoom(-1)}
        />
        {position && (
          <>
            <Divider />
            <IconButton
              icon="crosshairs-gps"
              label={t('map.showNearby')}
              onPress={() =>
                onCameraChange({ ...position, zoom: getMaxZoom(position) })
              }
            />
          </>
        )}
      </View>
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  attribution: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: spacing.sm,
    borderBottomRightRadius: radii.badge,
    backgroundColor: colors.surface,
    fontSize: 10,
  },
  buttons: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

export default MapControls;
