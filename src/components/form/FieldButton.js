import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { useFieldStyles } from './useFieldStyles';

/** The icon, text and chevron inside a field that opens a picker. */
export function FieldButtonContent({ icon, text }) {
  return (
    <>
      {icon && <Icon name={icon} size={18} color="accentText" />}
      <AppText variant="subtitle" weight="medium" numberOfLines={1} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-down" color="textMuted" style={styles.chevron} />
    </>
  );
}

export function FieldButton({ label, icon, text, onPress }) {
  const fieldStyles = useFieldStyles();
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      onPress={() => onPress()}
      style={[fieldStyles.box, fieldStyles.padded]}
    >
      <FieldButtonContent icon={icon} text={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  chevron: { marginHorizontal: -4 },
});
