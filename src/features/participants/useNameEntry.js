import { useRef, useState } from 'react';

/** Holds the text of a field that is submitted and emptied repeatedly while typing continues. */
export function useNameEntry() {
  const [text, setText] = useState('');
  // Key events can arrive faster than renders, so the handlers read these instead of `text`.
  const latestTextRef = useRef('');
  const takenTextRef = useRef('');
  const pressedKeyRef = useRef('');

  function storeText(nextText) {
    latestTextRef.current = nextText;
    setText(nextText);
  }

  function handleKeyPress({ nativeEvent }) {
    pressedKeyRef.current = nativeEvent.key;
  }

  // A native TextInput ignores a new `value` if a key was pressed meanwhile. It then reports the
  // text that was already taken, followed by the new characters.
  function handleTextChange(nativeText) {
    const unclearedText = takenTextRef.current + latestTextRef.current + pressedKeyRef.current;
    if (pressedKeyRef.current === '' || nativeText !== unclearedText) {
      takenTextRef.current = '';
    }
    pressedKeyRef.current = '';
    storeText(nativeText.slice(takenTextRef.current.length));
  }

  /** Empties the field and returns the trimmed name that it held. */
  function takeName() {
    const name = latestTextRef.current.trim();
    takenTextRef.current += latestTextRef.current;
    storeText('');
    return name;
  }

  return { text, handleKeyPress, handleTextChange, takeName };
}
