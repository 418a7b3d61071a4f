import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { getCoverGradient } from '../theme/coverGradients';
import { Icon } from './Icon';

const STRIPES_PATH = 'M44 0h2L34 100h-2zM48 0h5L41 100h-5zM55 0h11L54 100H43z';

const CoverArtwork = memo(function CoverArtwork({ darkColor, brightColor, icon, iconSize }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset="0" stopColor={darkColor} />
            <Stop offset="1" stopColor={brightColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
        <Path d={STRIPES_PATH} fill="#FFFFFF" opacity={0.07} />
      </Svg>
      <Icon name={icon} size={iconSize} color="onCover" style={styles.icon} />
    </View>
  );
});

/** A category's artwork behind `children`, whose text should use the `onCover` colour. */
export function EventCover({ category, iconSize = 112, style, children }) {
  const [darkColor, brightColor] = getCoverGradient(category.id);
  return (
    <View style={[styles.cover, { backgroundColor: darkColor }, style]}>
      <CoverArtwork
        darkColor={darkColor}
        brightColor={brightColor}
        icon={category.icon}
        iconSize={iconSize}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  icon: {
    position: 'absolute',
    right: 8,
    bottom: -20,
    opacity: 0.2,
    transform: [{ rotate: '-12deg' }],
  },
});
