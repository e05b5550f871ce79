import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { spacing } from '../styles/metrics';
import AppRefreshControl from './AppRefreshControl';
import Screen from './Screen';

// Leaves room under the caret for the rest of the field and its error.
const CARET_MARGIN = 64;

const ScrollScreen = ({
  header,
  footer,
  background,
  hasHeaderBorder,
  onRefresh,
  contentStyle,
  children,
  ...scrollViewProps
}) => {
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <Screen
      header={header}
      footer={footer}
      background={background}
      hasHeaderBorder={hasHeaderBorder}
      isContentKeyboardAware
      onFooterLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <KeyboardAwareScrollView
        bottomOffset={CARET_MARGIN + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && <AppRefreshControl onRefresh={onRefresh} />
        }
        contentContainerStyle={[styles.content, contentStyle]}
        {...scrollViewProps}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

export default ScrollScreen;
