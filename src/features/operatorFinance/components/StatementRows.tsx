import { type ReactElement, type ReactNode, useMemo } from 'react';

import type { Schemas } from '@/api/types';
import { Badge, EqualRow, ListRow, StatTile, Text } from '@/components';
import { formatMoney } from '@/utils/money';
import { formatNumber } from '@/utils/text';
