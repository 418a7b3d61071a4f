import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { getInitials } from '../utils/getInitials';
import { AppText } from './AppText';

// M, W, East Asian characters and emoji are up to twice as wide as other capitals.
function getRelativeWidth(character) {
  if (character >= '\u2600') {
    return 1.8;
  }
  return /[MW]/.test(character) ? 1.3 : 1;
}

/** A participant's initials in a circle or, with `isTeam`, a team's tag in a rounded square. */
export function Avatar({ name, color, tag, isTeam, size = 40 }) {
  const text = isTeam && tag ? tag : getInitials(name);
  const fontSize = size * Math.min(0.38, 1.05 / sumBy([...text], getRelativeWidth));
  const borderRadius = size * (isTeam ? 0.28 : 0.5);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, borderRadius, backgroundColor: color }]}
    >
      <AppText
        weight="bold"
        color="onAccent"
        allowFontScaling={false}
        numberOfLines={1}
        style={{ fontSize }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
