import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import { useTheme } from '@/hooks/useTheme';
import { fonts, MAX_FONT_SCALE, spacing } from '@/theme/tokens';
import { normalizeDigits } from '@/utils/digits';

import { Field, type FieldProps, useFieldBoxStyle } from './Field';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { InsideSheetContext } from '../overlays/Sheet';

const NUMERIC_INPUT_MODES: TextInputProps['inputMode'][] = ['numeric', 'decimal', 'tel'];

export interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  leading?: ReactNode;
  /** An IconButton at the end of the box. */
  trailing?: ReactNode;
  inputRef?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
}

export function TextField(props: TextFieldProps): ReactElement {
  const {
    label,
    hint,
    error,
    isLabelHidden,
    icon,
    leading,
    trailing,
    inputRef,
    style,
    ...inputProps
  } = props;
  const { colors, colorScheme } = useTheme();
  const { sessionManager } = useRuntime();
  const Input = useContext(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} hint={hint} error={error} isLabelHidden={isLabelHidden}>
      <View style={useFieldBoxStyle(!!error, isFocused)}>
        {icon && <Icon name={icon} size={20} color="muted" />}
        {leading}
        <Input
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.muted}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          secureTextEntry={props.secureTextEntry && !isRevealed}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
          onChangeText={text => {
            // The on-screen keyboard sends no touches to the app.
            sessionManager.recordActivity();
            props.onChangeText?.(hasNumericKeypad(props) ? normalizeDigits(text) : text);
          }}
          onFocus={event => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
        <View style={styles.trailing}>
          {props.secureTextEntry ? (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              color="muted"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          ) : (
            trailing
          )}
        </View>
      </View>
    </Field>
  );
}

function hasNumericKeypad({ inputMode, keyboardType }: TextInputProps): boolean {
  return NUMERIC_INPUT_MODES.includes(inputMode) || keyboardType === 'numbers-and-punctuation';
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: fonts.regular,
    fontSize: 15,
    minHeight: 46,
    minWidth: 0,
    paddingHorizontal: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.md, textAlignVertical: 'top' },
  trailing: { marginRight: -spacing.md },
});
