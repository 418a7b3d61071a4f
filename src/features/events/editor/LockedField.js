import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { useFieldStyles } from '../../../components/form/useFieldStyles';
import { Icon } from '../../../components/Icon';
import { createStylesHook } from '../../../theme/ThemeContext';
import { spacing } from '../../../theme/tokens';

/** Shows `text` for a value that cannot be changed. `hint` gives the reason. */
export function LockedField({ label, text, error, hint }) {
  const fieldStyles = useFieldStyles();
  const styles = useStyles();
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <View style={[fieldStyles.box, fieldStyles.padded, styles.box, error && fieldStyles.invalid]}>
        <AppText variant="subtitle" weight="medium" color="textMuted" style={styles.text}>
          {text}
        </AppText>
        <Icon name="lock-outline" size={18} color="textMuted" />
      </View>
    </FieldFrame>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: { paddingVertical: spacing.sm, backgroundColor: colors.transparent },
  text: { flex: 1 },
}));
