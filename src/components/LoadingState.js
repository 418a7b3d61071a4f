import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';

export function LoadingState({ label, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {children}
      <ActivityIndicator aria-label={label} color={colors.accentText} />
      <AppText color="textMuted" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
});
