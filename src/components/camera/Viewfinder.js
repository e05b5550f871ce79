import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import useIsScreenVisible from '../../hooks/useIsScreenVisible';
import usePendingAction from '../../hooks/usePendingAction';
import AppText from '../AppText';
import FramingGuide from '../FramingGuide';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import useAdapters from '../../hooks/useAdapters';
import createThemedStyles from '../../styles/createThemedStyles';
import { spacing } from '../../styles/metrics';

const SHUTTER_SIZE = 76;

const Viewfinder = ({
  hint,
  hasPermission,
  onCapture,
  onOpenGallery,
  onUnavailable,
}) => {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { camera, haptics } = useAdapters();
  const isVisible = useIsScreenVisible();
  const cameraRef = useRef(null);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const [capturePage, isCapturing] = usePendingAction(() => {
    haptics.notifyImpact();
    return onCapture(cameraRef.current);
  });

  return (
    <>
      <View style={styles.preview}>
        {hasPermission && (
          <camera.CameraView
            ref={cameraRef}
            isActive={isVisible}
            isTorchOn={isTorchOn}
            onUnavailable={onUnavailable}
            style={StyleSheet.absoluteFill}
          />
        )}
        <FramingGuide />
      </View>
      <View style={styles.panel}>
        <AppText variant="secondary" color="textMuted" align="center">
          {hint}
        </AppText>
        <View style={styles.controls}>
          <IconButton
            icon="image-multiple-outline"
            label={t('camera.gallery')}
            onPress={onOpenGallery}
          />
          <Touchable
            aria-label={t('camera.shutter')}
            disabled={!hasPermission || isCapturing}
            onPress={capturePage}
            style={styles.shutter}
          >
            <View style={styles.shutterCenter}>
              {isCapturing && (
                <ActivityIndicator color={styles.spinner.color} />
              )}
            </View>
          </Touchable>
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </View>
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  preview: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.surface,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: SHUTTER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  shutterCenter: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: SHUTTER_SIZE / 2,
    backgroundColor: colors.primary,
  },
  spinner: { color: colors.onPrimary },
}));

export default Viewfinder;
