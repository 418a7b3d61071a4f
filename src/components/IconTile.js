import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { TONES } from '../theme/tokens';
import { Icon } from './Icon';

export function IconTile({ icon, tone = 'accent', size = 40 }) {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor: colors[tint] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
