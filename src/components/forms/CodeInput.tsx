import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { radius } from '@/theme/tokens';
import { normalizeDigits } from '@/utils/digits';

import { Text } from '../common/Text';
import { Row } from '../layout/Flex';
import { layout } from '../layout/styles';

export const CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  hasError?: boolean;
  autoFocus?: boolean;
  onChange(code: string): void;
  onComplete?: (code: string) => void;
}

/** Six boxes under one invisible input, so that paste and autofill work. */
export function CodeInput({
  value,
  hasError,
  autoFocus,
  onChange,
  onComplete,
}: CodeInputProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleChange(text: string): void {
    const code = normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    onChange(code);
    if (code.length === CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  function getBorderColor(index: number): string {
    if (hasError) {
      return colors.danger;
    }
    return index < value.length || (isFocused && index === value.length)
      ? colors.brand
      : colors.fieldBorder;
  }

  return (
    <View>
      <Row aria-hidden gap="sm" justify="center">
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              layout.center,
              styles.box,
              { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
            ]}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.4}>
              {value[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="6-digit code"
        value={value}
        onChangeText={handleChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoFocus={autoFocus}
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radius.card, borderWidth: 1, flex: 1, height: 56, maxWidth: 50 },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
