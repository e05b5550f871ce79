import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import AppText from '../components/AppText';
import CountBadge from '../components/CountBadge';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import createThemedStyles from '../styles/createThemedStyles';
import { sizes, spacing } from '../styles/metrics';

const NARROW_WINDOW_WIDTH = 360;
const INDICATOR_WIDTH = 52;

const TabBarItem = ({ options, isSelected, onPress }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { title, icon, selectedIcon = icon, tabBarBadge } = options;

  // Labels cannot grow in a fifth of the width; iOS enlarges them on a long press instead.
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        tabBarBadge
          ? t('labelWithCount', { label: title, count: tabBarBadge })
          : title
      }
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={title}
      onPress={onPress}
      style={styles.item}
    >
      <View
        style={[styles.indicator, isSelected && styles.selectedIndicator]}
      />
      <View style={styles.icon}>
        <Icon
          name={isSelected ? selectedIcon : icon}
          color={isSelected ? 'primaryText' : 'textMuted'}
        />
        <CountBadge count={tabBarBadge} style={styles.badge} />
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        allowFontScaling={false}
        style={width <= NARROW_WINDOW_WIDTH && styles.narrowLabel}
      >
        {title}
      </AppText>
    </Touchable>
  );
};

/** The `tabBar` of a bottom tab navigator. Screens set `title`, `icon`, `selectedIcon` and `tabBarBadge`. */
const TabBar = ({ state, descriptors, navigation, insets }) => {
  const styles = useStyles();

  const selectTab = (route, isSelected) => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => (
        <TabBarItem
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  item: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    paddingBottom: spacing.sm,
  },
  indicator: {
    width: INDICATOR_WIDTH,
    height: 4,
    borderBottomLeftRadius: 4,
    borderBottomRightRadius: 4,
  },
  selectedIndicator: { backgroundColor: colors.primary },
  icon: {
    width: INDICATOR_WIDTH,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: 2,
  },
  badge: { position: 'absolute', top: 2, right: 6 },
  narrowLabel: { fontSize: 10.5, letterSpacing: -0.2 },
}));

export default TabBar;
