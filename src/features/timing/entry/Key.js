import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../services/ServicesContext';
import { createStylesHook } from '../../../theme/ThemeContext';
import { radii, spacing } from '../../../theme/tokens';

const KEY_TRAVEL = 4;
// A slow press still counts, and sliding off the key cancels it.
const TAP_LIMITS = { maxDuration: 5000, maxDistance: 48 };
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * A raised key that shows `icon`, or else `label`. It is a gesture because Pressable has a single
 * responder, which drops a key when two thumbs overlap.
 */
export const Key = memo(function Key({
  label,
  icon,
  trailingIcon,
  textVariant = 'headline',
  isPrimary,
  flex = 1,
  onPress,
}) {
  const styles = useStyles();
  const { haptics } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  const handlePress = useLatestCallback(() => onPress());

  // Each new config object is sent to the native handler, so it keeps its identity.
  const tapConfig = useMemo(
    () => ({
      ...TAP_LIMITS,
      disableReanimated: true,
      onBegin: () => {
        haptics.triggerHaptic('tap');
        setIsPressed(true);
      },
      onActivate: handlePress,
      onFinalize: () => setIsPressed(false),
    }),
    [handlePress, haptics],
  );
  const gesture = useTapGesture(tapConfig);

  const color = isPrimary ? 'onAccent' : 'text';
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="button"
        aria-label={label}
        tabIndex={-1}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handlePress}
        style={[styles.key, { flex }]}
      >
        <View style={styles.edge} />
        <View
          style={[styles.face, isPressed && styles.pressedFace, isPrimary && styles.primaryFace]}
        >
          {icon ? (
            <Icon name={icon} size={24} />
          ) : (
            <AppText variant={textVariant} weight="semiBold" color={color}>
              {label}
            </AppText>
          )}
          {trailingIcon && <Icon name={trailingIcon} color={color} />}
        </View>
      </View>
    </GestureDetector>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  key: { paddingBottom: KEY_TRAVEL, cursor: 'pointer' },
  edge: {
    position: 'absolute',
    top: KEY_TRAVEL,
    right: 0,
    bottom: 0,
    left: 0,
    borderRadius: radii.field,
    backgroundColor: colors.keyEdge,
  },
  face: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceRaised,
  },
  pressedFace: { backgroundColor: colors.border, transform: [{ translateY: KEY_TRAVEL }] },
  primaryFace: { backgroundColor: colors.accent },
}));
