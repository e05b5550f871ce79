import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import createThemedStyles from '../styles/createThemedStyles';
import { spacing } from '../styles/metrics';

/**
 * The content shrinks when the keyboard opens. With `isContentKeyboardAware`
 * it keeps its size, and only `footer` follows the keyboard.
 * `hasHeaderBorder` keeps a white card that scrolls under the header apart from it.
 */
const Screen = ({
  header,
  footer,
  background = 'background',
  hasHeaderBorder = background !== 'surface',
  isContentKeyboardAware = false,
  onFooterLayout,
  children,
}) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isContentKeyboardAware}
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        styles[background],
        { paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View
        style={[
          header && styles.surface,
          header && hasHeaderBorder && styles.headerBorder,
          { paddingTop: insets.top },
        ]}
      >
        {header}
      </View>
      <View style={[styles.fill, !footer && { marginBottom: bottomInset }]}>
        {children}
      </View>
      {footer ? (
        <KeyboardStickyView
          enabled={isContentKeyboardAware}
          offset={{ opened: bottomInset }}
          style={[styles.surface, { paddingBottom: bottomInset }]}
        >
          <View onLayout={onFooterLayout} style={styles.footer}>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  background: { backgroundColor: colors.background },
  surface: { backgroundColor: colors.surface },
  headerBorder: { borderBottomWidth: 1, borderBottomColor: colors.border },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));

export default Screen;
