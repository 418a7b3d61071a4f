import { act, renderHook } from '@testing-library/react-native';
import { useNameEntry } from './useNameEntry';

/** Returns input steps bound to the first render's handlers, as when events outpace renders. */
function renderNameEntry() {
  const { handleKeyPress, handleTextChange, takeName } = renderHook(useNameEntry).result.current;
  const names = [];
  return {
    names,
    typeTexts(...nativeTexts) {
      for (const nativeText of nativeTexts) {
        handleKeyPress({ nativeEvent: { key: nativeText.at(-1) } });
        act(() => handleTextChange(nativeText));
      }
    },
    pasteText: nativeText => act(() => handleTextChange(nativeText)),
    submitName: () => act(() => names.push(takeName())),
  };
}

test('takeName returns the latest text, trimmed, and empties the field', () => {
  const { names, typeTexts, submitName } = renderNameEntry();

  typeTexts('A', 'Al', 'Al ');
  submitName();
  submitName();

  expect(names).toEqual(['Al', '']);
});

test('taken text is stripped when the native field was not emptied', () => {
  const { names, typeTexts, submitName } = renderNameEntry();

  typeTexts('A', 'Al');
  submitName();
  typeTexts('AlB', 'AlBo');
  submitName();
  typeTexts('AlBoC', 'AlBoCy');
  submitName();

  expect(names).toEqual(['Al', 'Bo', 'Cy']);
});

test.each(['Player 1', 'Player 10'])('"%s" pasted after "Player 1" is kept whole', pastedText => {
  const { names, pasteText, submitName } = renderNameEntry();

  pasteText('Player 1');
  submitName();
  pasteText(pastedText);
  submitName();

  expect(names).toEqual(['Player 1', pastedText]);
});
