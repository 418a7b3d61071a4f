import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { findDeleteRefusal } from '../../../domain/eventEdits';
import { spacing } from '../../../theme/tokens';
import { useDeleteEvent } from '../useDeleteEvent';

export function DeleteEventButton({ event, onDeleted }) {
  const handleDeletePress = useDeleteEvent(event, onDeleted);
  const refusal = findDeleteRefusal(event);
  return (
    <View style={styles.container}>
      <Button
        label="Delete event"
        icon="trash-can-outline"
        variant="destructive"
        isDisabled={refusal !== null}
        onPress={handleDeletePress}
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
