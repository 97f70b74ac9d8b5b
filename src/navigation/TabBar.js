import {
  Animated,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { useAnimatedNumber } from '../hooks/useAnimatedNumber';
import { useToastAnchor } from '../hooks/useToastAnchor';
import { colors, fonts, spacing } from '../theme';

const INDICATOR_INSET = spacing.lg;

// iOS gives role="tablist" no trait, so VoiceOver would read the tabs as plain text.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

const Tab = ({ options, isSelected, onPress }) => {
  const color = isSelected ? colors.primary : colors.textSecondary;

  return (
    <Pressable
      role="tab"
      aria-label={options.title}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <Icon
        name={isSelected ? options.icon : `${options.icon}-outline`}
        size={24}
        color={color}
      />
      <AppText
        variant="tab"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={isSelected && styles.selectedLabel}
      >
        {options.title}
      </AppText>
    </Pressable>
  );
};

const TabBar = ({ state, descriptors, navigation, insets }) => {
  const tabWidth = useWindowDimensions().width / state.routes.length;
  const translateX = useAnimatedNumber(state.index).interpolate({
    inputRange: [0, 1],
    outputRange: [0, tabWidth],
  });
  const handleLayout = useToastAnchor();

  const handlePress = (route, isSelected) => {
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
      {...ROLE_PROPS}
      onLayout={handleLayout}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <Animated.View
        style={[
          styles.indicator,
          {
            width: tabWidth - INDICATOR_INSET * 2,
            transform: [{ translateX }],
          },
        ]}
      />
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key].options}
          isSelected={index === state.index}
          onPress={() => handlePress(route, index === state.index)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  indicator: {
    position: 'absolute',
    top: -1,
    left: INDICATOR_INSET,
    height: 3,
    borderRadius: 2,
    backgroundColor: colors.primary,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingTop: 10,
    paddingBottom: 6,
  },
  pressed: { opacity: 0.6 },
  selectedLabel: { fontFamily: fonts.bold },
});

export default TabBar;
