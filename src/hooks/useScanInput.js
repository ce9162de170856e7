import {useRef} from 'react';

/**
 * Return the props of a text input that a keyboard scanner types into. `onSubmit(text)` returns true
 * if it consumed the text, which clears the input.
 *
 * On a phone the clearing is dropped when the next scan has already begun. The input then still starts
 * with the consumed text, and only what follows it is new.
 */
export function useScanInput({onSubmit, onChangeText}) {
  const inputRef = useRef(null);
  const consumedText = useRef('');

  function removeConsumedText(text) {
    if (!text.startsWith(consumedText.current) || text === consumedText.current) {
      consumedText.current = '';
    }
    return text.slice(consumedText.current.length);
  }

  return {
    ref: inputRef,
    submitBehavior: 'submit',
    // react-native-web knows only this older name of `submitBehavior`.
    blurOnSubmit: false,
    onChangeText(text) {
      const newText = removeConsumedText(text);
      onChangeText?.(newText);
    },
    onSubmitEditing({nativeEvent: {text}}) {
      // A scanner that ends with CR LF submits twice.
      const code = text === consumedText.current ? '' : removeConsumedText(text).trim();
      if (code !== '' && onSubmit(code)) {
        consumedText.current = text;
        inputRef.current?.clear();
        onChangeText?.('');
      }
    },
  };
}
