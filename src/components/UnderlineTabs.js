import { useEffect, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import createThemedStyles from '../styles/createThemedStyles';
import { spacing } from '../styles/metrics';
import AppText from './AppText';
import { formatOptionLabel } from './formatOptionLabel';
import Touchable from './Touchable';

// How much of the previous tab stays visible when the tabs scroll.
const SCROLL_MARGIN = 72;

const UnderlineTabs = ({ options, value, onChange }) => {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const [tabOffsets, setTabOffsets] = useState({});
  const selectedOffset = tabOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, selectedOffset - SCROLL_MARGIN),
      animated: !isMotionReduced,
    });
  }, [selectedOffset, isMotionReduced]);

  const saveTabOffset = (option, { x }) =>
    setTabOffsets(offsets => ({ ...offsets, [option.value]: x }));

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        role="tablist"
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.tabs}
      >
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              onLayout={event =>
                saveTabOffset(option, event.nativeEvent.layout)
              }
              style={[
                styles.tab,
                options.length === 2 && { minWidth: width / 2 },
                isSelected && styles.selectedTab,
              ]}
            >
              <AppText
                variant={isSelected ? 'bodyStrong' : 'body'}
                color={isSelected ? 'text' : 'textMuted'}
                style={styles.label}
              >
                {formatOptionLabel(option)}
              </AppText>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.surface },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selectedTab: { borderBottomColor: colors.primary },
  label: { fontSize: 15 },
}));

export default UnderlineTabs;
