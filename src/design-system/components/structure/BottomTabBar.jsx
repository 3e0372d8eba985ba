import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHaptics } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../tokens/geometry';
import { timings } from '../../tokens/motion';
import { fontFamilies } from '../../tokens/typography';
import { Icon } from './Icon';
import { Typography } from './Typography';

const MAX_LABEL_SCALE = 1.2;

/**
 * The `tabBar` of a bottom-tab navigator.
 *
 * @param {object} props
 * @param {Record<string, {active: string, inactive: string}>} props.icons Icon names by route name.
 */
export function BottomTabBar({ state, descriptors, navigation, icons }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const haptics = useHaptics();

  function selectTab(route, isSelected) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      haptics.triggerSelection();
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing[8]) }]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          label={descriptors[route.key].options.title ?? route.name}
          iconNames={icons[route.name]}
          isSelected={index === state.index}
          onPress={() => selectTab(route, index === state.index)}
        />
      ))}
    </View>
  );
}

function Tab({ label, iconNames, isSelected, onPress }) {
  const styles = useStyles();
  const tone = isSelected ? 'violet' : undefined;
  const indicatorStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isSelected ? 1 : 0, timings.short),
    transform: [{ scaleX: withTiming(isSelected ? 1 : 0.6, timings.medium) }],
  }));

  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <View style={styles.iconFrame}>
        <Animated.View style={[styles.indicator, indicatorStyle]} />
        <Icon
          name={isSelected ? iconNames.active : iconNames.inactive}
          size={22}
          color="textTertiary"
          tone={tone}
        />
      </View>
      <Typography
        variant="labelSmall"
        color="textTertiary"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={isSelected && styles.selectedLabel}
      >
        {label}
      </Typography>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing[8],
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
  },
  // Tabs share the width equally until a label needs more, as "Dashboard" does on a small phone.
  tab: { flexGrow: 1, flexShrink: 0, minWidth: '18%', alignItems: 'center', gap: 2, paddingTop: 7 },
  pressed: { opacity: 0.6 },
  iconFrame: { width: 54, height: 30, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderRadius: radii.full,
    backgroundColor: tones.violet.container,
  },
  selectedLabel: { fontFamily: fontFamilies.bold },
}));
