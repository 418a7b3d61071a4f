import { useEffect } from 'react';
import { Animated, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { useIsKeyboardOpen } from '../components/layout/useIsKeyboardOpen';
import { useAnimatedValue } from '../components/useAnimatedValue';
import { createStylesHook } from '../theme/ThemeContext';
import { radii, spacing } from '../theme/tokens';

const TAB_ICONS = {
  Home: 'home-variant',
  Events: 'flag-checkered',
  Teams: 'account-group',
  Settings: 'cog',
};

function TabButton({ name, isSelected, onPress }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const toValue = isSelected ? 1 : 0;
  const selection = useAnimatedValue(toValue);

  useEffect(() => {
    if (isMotionReduced) {
      selection.setValue(toValue);
    } else {
      Animated.spring(selection, {
        toValue,
        speed: 18,
        bounciness: 10,
        useNativeDriver: true,
      }).start();
    }
  }, [isMotionReduced, selection, toValue]);

  const color = isSelected ? 'accentText' : 'textMuted';
  const translateY = selection.interpolate({ inputRange: [0, 1], outputRange: [2, -1] });
  return (
    <Pressable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
    >
      <Animated.View style={{ transform: [{ translateY }] }}>
        <Icon name={TAB_ICONS[name]} size={24} color={color} />
      </Animated.View>
      <Animated.View
        style={[styles.indicator, { opacity: selection, transform: [{ scaleX: selection }] }]}
      />
      <AppText variant="caption" weight={isSelected ? 'semiBold' : 'medium'} color={color}>
        {name}
      </AppText>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const isKeyboardOpen = useIsKeyboardOpen();
  if (isKeyboardOpen) {
    return null;
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(route.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  pressed: { opacity: 0.6 },
  indicator: { width: 18, height: 3, borderRadius: radii.pill, backgroundColor: colors.accent },
}));
