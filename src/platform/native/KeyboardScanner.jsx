import {createContext, useContext, useEffect, useEffectEvent, useLayoutEffect, useRef, useState} from 'react';
import {Keyboard, StyleSheet, TextInput} from 'react-native';

import {useScanInput} from '../../hooks/useScanInput';

// React Native has no global event for an input losing focus.
const FOCUS_POLL_INTERVAL_MS = 200;

const SetListenerContext = createContext(null);

/**
 * Receives a keyboard scanner's keys while no other input has focus.
 * A ScrollView on the same screen needs `keyboardShouldPersistTaps`, or it consumes taps to blur this input.
 */
function HiddenInput({onScan}) {
  const hasNativeFocus = useRef(false);
  const {ref: inputRef, ...inputProps} = useScanInput({
    onSubmit(code) {
      onScan(code);
      return true;
    },
  });

  useEffect(() => {
    function acquireFocus() {
      const input = inputRef.current;
      // React Native records a focus request even if the system refuses it, and then ignores the next one.
      if (input?.isFocused() && !hasNativeFocus.current) {
        input.blur();
      }
      // A keyboard without a focused TextInput belongs to a system view, such as the share sheet.
      if (TextInput.State.currentlyFocusedInput() === null && !Keyboard.isVisible()) {
        input?.focus();
      }
    }

    const intervalId = setInterval(acquireFocus, FOCUS_POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [inputRef]);

  return (
    <TextInput
      {...inputProps}
      ref={inputRef}
      testID="keyboard-scanner"
      style={styles.input}
      onFocus={() => (hasNativeFocus.current = true)}
      onBlur={() => (hasNativeFocus.current = false)}
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      caretHidden
      contextMenuHidden
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      accessibilityElementsHidden
      importantForAccessibility="no-hide-descendants"
    />
  );
}

/**
 * Renders the input of the KeyboardScanner among `children`. Inside a screen's ScrollView, the input
 * would be scrolled into view each time that it takes focus.
 */
export function KeyboardScannerProvider({children}) {
  const [listener, setListener] = useState(null);
  return (
    <SetListenerContext value={setListener}>
      {children}
      {listener && <HiddenInput onScan={listener.onScan} />}
    </SetListenerContext>
  );
}

export function KeyboardScanner({onScan}) {
  const setListener = useContext(SetListenerContext);
  const reportScan = useEffectEvent(onScan);
  useLayoutEffect(() => {
    const listener = {onScan: code => reportScan(code)};
    setListener(listener);
    // The next screen's scanner can mount before this one unmounts.
    return () => setListener(currentListener => (currentListener === listener ? null : currentListener));
  }, [setListener]);
  return null;
}

const styles = StyleSheet.create({
  // Android does not focus a view whose size is zero.
  input: {position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0},
});
