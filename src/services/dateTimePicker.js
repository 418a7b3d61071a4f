import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';

// The library reopens its dialog whenever `value` or a handler changes, so all of them stay fixed.
function AndroidDialogPicker({ mode, value, is24Hour, onChange, onDismiss }) {
  const [initialValue] = useState(value);
  const handleValueChange = useLatestCallback((event, date) => onChange(date));
  const handleDismiss = useLatestCallback(onDismiss);

  function handleError(error) {
    console.error(error);
    handleDismiss();
  }

  return (
    <DateTimePicker
      mode={mode}
      value={initialValue}
      is24Hour={is24Hour}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      onError={handleError}
    />
  );
}

function IosInlinePicker({ mode, value, is24Hour, isDark, onChange }) {
  // iOS has no 24-hour option: the locale decides.
  const displayProps =
    mode === 'time'
      ? { display: 'spinner', locale: is24Hour ? 'en-GB' : 'en-US' }
      : { display: 'inline' };
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(event, date) => onChange(date)}
      style={styles.inlinePicker}
      {...displayProps}
    />
  );
}

export function createDateTimePicker() {
  return Platform.OS === 'ios'
    ? { isInline: true, Picker: IosInlinePicker }
    : { isInline: false, Picker: AndroidDialogPicker };
}

const styles = StyleSheet.create({
  inlinePicker: { alignSelf: 'center' },
});
