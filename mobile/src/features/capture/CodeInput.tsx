import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { InputBox } from '../../components/InputBox';
import { useCrampedScreen } from '../../hooks/useWideScreen';
import { MAX_TEXT_SCALE } from '../../theme/typeScale';

interface CodeInputProps {
  /** Changes whenever the input should empty itself and wait for the next code. */
  round: number;
  onType: (text: string) => void;
  onEnter: (text: string) => void;
}

/**
 * Takes a typed or scanned code. It keeps the focus so that a handheld scanner can type at any
 * time, but opens the keyboard only when touched, since that would hide the camera.
 */
export const CodeInput = ({ round, onType, onEnter }: CodeInputProps) => {
  // Uncontrolled: a scanner types faster than a round trip through React, and would lose keys.
  const input = useRef<TextInput>(null);
  const inFront = useIsFocused();
  const [touchedIn, setTouchedIn] = useState<number>();
  const byHand = touchedIn === round;

  // A phone ignores a clear() made before the last key has been drawn, so Enter asks for it here.
  const [entries, setEntries] = useState(0);
  useEffect(() => input.current?.clear(), [round, entries]);
  useEffect(() => {
    // The system decides on the keyboard as the focus arrives.
    input.current?.blur();
    if (inFront) input.current?.focus();
  }, [inFront, byHand, round]);

  return (
    <View onTouchStart={() => setTouchedIn(round)}>
      <InputBox
        // Android would focus the old input before it has taken the new mode.
        key={String(byHand)}
        ref={input}
        aria-label="Trip code or plate"
        placeholder={useCrampedScreen() ? 'Code or plate' : 'Trip code or plate'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.compact}
        icon="search-outline"
        inputMode={byHand ? 'text' : 'none'}
        enterKeyHint="search"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        blurOnSubmit={false}
        onChangeText={onType}
        onSubmitEditing={({ nativeEvent: { text } }) => {
          setEntries((count) => count + 1);
          setTouchedIn(undefined);
          if (text.trim()) onEnter(text);
        }}
        trailing={
          !byHand && (
            <IconButton
              icon="keypad-outline"
              tone="accent"
              label="Show the keyboard"
              onPress={() => setTouchedIn(round)}
            />
          )
        }
      />
    </View>
  );
};
