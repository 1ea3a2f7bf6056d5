import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { palettes } from '@/theme/tokens';

import { Card } from './Card';

/** Dark on white in both color schemes, because some scanners cannot read an inverted code. */
export function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  const { surface, text } = palettes.light;
  return (
    <Card style={{ alignSelf: 'center', backgroundColor: surface }}>
      <View accessible role="img" aria-label={label}>
        <QRCode value={value} size={164} color={text} backgroundColor={surface} />
      </View>
    </Card>
  );
}
