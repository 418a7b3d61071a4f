import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';

/** The button that ends an editor. Unless `refusal` is null, it is disabled and shows that reason. */
export function DeleteButton({ label, refusal, onPress }) {
  return (
    <View style={styles.container}>
      <Button
        label={label}
        icon="trash-can-outline"
        variant="destructive"
        isDisabled={refusal !== null}
        onPress={onPress}
      />
      {refusal !== null && (
        <AppText variant="caption" color="textMuted" isCentered>
          {refusal}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, marginTop: spacing.sm },
});
