import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAnnouncement from '../../hooks/useAnnouncement';
import createThemedStyles from '../../styles/createThemedStyles';
import { durations, radii, spacing } from '../../styles/metrics';
import HeaderTitle from '../HeaderTitle';
import IconButton from '../IconButton';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };

const SheetPanel = ({ isOpen, title, onClose, children }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const closeSheet = () => onClose();
  useAnnouncement(title);

  useEffect(() => {
    openProgress.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, openProgress]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0, TIMING));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        closeSheet();
      }
    });

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openProgress.get(),
  }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY:
          (1 - openProgress.get()) * panelHeight.get() + dragOffset.get(),
      },
    ],
  }));

  return (
    <>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, backdropStyle]}
      >
        <Pressable
          testID="sheet-backdrop"
          tabIndex={-1}
          onPress={closeSheet}
          style={styles.backdrop}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
        pointerEvents="box-none"
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          onLayout={event => panelHeight.set(event.nativeEvent.layout.height)}
          style={[
            styles.panel,
            !isOpen && styles.closingPanel,
            { paddingBottom: insets.bottom },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.grabber} />
              <View style={styles.header}>
                <HeaderTitle variant="title" title={title} />
                <IconButton
                  icon="close"
                  color="textMuted"
                  label={t('actions.close')}
                  onPress={closeSheet}
                />
              </View>
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  closingPanel: { pointerEvents: 'none' },
  grabber: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
    opacity: 0.4,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  content: {
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
}));

export default SheetPanel;
