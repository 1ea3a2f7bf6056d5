import type { ReactElement } from 'react';

import type { TextColor } from '@/theme/createTheme';

import { Divider } from '../common/Divider';
import { Text } from '../common/Text';
import { Row } from '../layout/Flex';

interface TotalRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
}

/** The bottom line below the DetailRows of a Card. */
export function TotalRow({ label, value, valueColor }: TotalRowProps): ReactElement {
  return (
    <>
      <Divider />
      <Row accessible justify="space-between" isWrapping>
        <Text variant="subtitle">{label}</Text>
        <Text variant="title" color={valueColor} isTabular>
          {value}
        </Text>
      </Row>
    </>
  );
}
