import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextField } from '@/components';
import { useTheme } from '@/hooks/useTheme';
import type { BrandColors } from '@/theme/createTheme';

import { parseHexColor } from '../hexColors';
import type { BrandingDraft } from '../useBrandingDraft';

interface ColorFieldProps {
  label: string;
  name: keyof BrandColors;
  draft: BrandingDraft;
}

export function ColorField({ label, name, draft }: ColorFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const text = draft.colorTexts[name];
  const formatMessage = parseHexColor(text) ? undefined : 'Enter a color like #1A5E9A';
  return (
    <TextField
      label={label}
      value={text}
      hint={formatMessage}
      error={isFocused ? undefined : formatMessage}
      maxLength={9}
      autoCapitalize="characters"
      autoCorrect={false}
      enterKeyHint="done"
      leading={
        <View
          style={[
            styles.sample,
            { backgroundColor: draft.colors[name], borderColor: colors.border },
          ]}
        />
      }
      onChangeText={newText => draft.setColorText(name, newText)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}

const styles = StyleSheet.create({
  sample: { borderRadius: 8, borderWidth: 1, height: 26, width: 26 },
});
