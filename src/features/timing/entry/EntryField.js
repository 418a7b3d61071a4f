import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Input } from '../../../components/form/Input';
import { spacing } from '../../../theme/tokens';

/**
 * The large display of an entry sheet, with the error or `children` beneath it. An invisible text
 * input lies over the display and receives the system keyboard, a hardware keyboard and paste.
 * The first `paddingLength` characters of `displayText` are dimmed.
 */
export function EntryField({
  label,
  entry,
  inputRef,
  displayText,
  paddingLength = 0,
  usesSystemKeyboard = false,
  children,
}) {
  useEffect(() => {
    inputRef.current.focus();
  }, [inputRef, usesSystemKeyboard]);

  return (
    <View>
      <View>
        <AppText
          testID="fixed-size-entry-display"
          variant="display"
          color={entry.error ? 'error' : 'text'}
          isTabular
          isCentered
          numberOfLines={1}
          allowFontScaling={false}
        >
          <AppText variant="display" color="textFaint" isTabular allowFontScaling={false}>
            {displayText.slice(0, paddingLength)}
          </AppText>
          {displayText.slice(paddingLength)}
        </AppText>
        <Input
          // The keyboard opens only on a new focus, so a change of mode remounts the input.
          key={usesSystemKeyboard}
          ref={inputRef}
          aria-label={label}
          value={entry.input.text}
          onChangeText={text => entry.editText(() => text)}
          onSubmitEditing={entry.saveAndAdvance}
          showSoftInputOnFocus={usesSystemKeyboard}
          keyboardType="numbers-and-punctuation"
          enterKeyHint="next"
          blurOnSubmit={false}
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <View style={styles.feedback}>
        {entry.error ? (
          <AppText role="alert" variant="caption" weight="medium" color="error" isCentered>
            {entry.error}
          </AppText>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Android treats a text colour of exactly zero as unset, so this is transparent white.
  input: { color: 'rgba(255, 255, 255, 0)' },
  feedback: {
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
