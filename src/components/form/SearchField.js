import { StyleSheet, View } from 'react-native';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Input } from './Input';
import { useFieldStyles } from './useFieldStyles';

export function SearchField({ label, value, onChange, style, ...inputProps }) {
  const fieldStyles = useFieldStyles();
  return (
    <View style={[fieldStyles.box, fieldStyles.padded, styles.box, style]}>
      <Icon name="magnify" color="textMuted" />
      <Input
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 46, paddingRight: 0 },
});
