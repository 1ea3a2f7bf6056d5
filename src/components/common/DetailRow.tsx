import type { ReactElement } from 'react';

import type { TextColor } from '@/theme/createTheme';

import { Text } from './Text';
import { Row } from '../layout/Flex';
import { layout } from '../layout/styles';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
}

/** A label and its value, for a summary or a receipt inside a Card. */
export function DetailRow({ label, value, valueColor }: DetailRowProps): ReactElement {
  return (
    <Row accessible align="flex-start">
      <Text color="muted" style={{ maxWidth: '60%' }}>
        {label}
      </Text>
      <Text weight="semibold" color={valueColor} align="right" isTabular style={layout.fill}>
        {value}
      </Text>
    </Row>
  );
}
