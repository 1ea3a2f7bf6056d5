import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import {
  Card,
  Column,
  DetailRow,
  ProgressBar,
  QueryView,
  Section,
  Skeleton,
  SkeletonBlock,
  Text,
} from '@/components';
import { ColumnChart } from '@/components/charts/ColumnChart';
import type { Query } from '@/hooks/api/useApiQuery';
import { useInstitution } from '@/hooks/useSession';
import { formatInstant } from '@/utils/dates';
import { type Currency, formatMoney } from '@/utils/money';
import { calculateRatio, formatCount } from '@/utils/text';

const DATE_FORMATS = {
  day: { axis: { day: 'numeric' }, spoken: { day: 'numeric', month: 'long' } },
  month: { axis: { month: 'short' }, spoken: { month: 'long', year: 'numeric' } },
} as const;

interface BreakdownProps {
  earnings: Schemas['Earnings'];
  currency: Currency;
}

export function EarningsCard({
  query,
}: {
  query: Query<Schemas['Earnings']>;
}): ReactElement | null {
  const { currency } = useInstitution();
  const [isByAssessment, setIsByAssessment] = useState(false);
  const interval = query.data?.interval ?? 'day';
  const Breakdown = isByAssessment ? AssessmentBreakdown : TimeBreakdown;
  if (query.data?.assessments.length === 0) {
    return null;
  }
  return (
    <Card>
      <Section
        title={`Earnings by ${isByAssessment ? 'assessment' : interval}`}
        action={{
          label: `By ${isByAssessment ? interval : 'assessment'}`,
          onPress: () => setIsByAssessment(!isByAssessment),
        }}
      >
        <QueryView
          query={query}
          isSecondary
          skeleton={
            <Skeleton>
              <SkeletonBlock height={150} />
            </Skeleton>
          }
        >
          {earnings => (
            <>
              <Breakdown earnings={earnings} currency={currency} />
              <Text variant="caption" color="muted">
                {formatMoney(earnings.total, currency)} after fees and refunds
              </Text>
            </>
          )}
        </QueryView>
      </Section>
    </Card>
  );
}

function TimeBreakdown({ earnings: { points, interval }, currency }: BreakdownProps): ReactElement {
  const { axis, spoken } = DATE_FORMATS[interval];
  const amounts = points
    .filter(({ amount }) => amount !== 0)
    .map(
      ({ startDate, amount }) =>
        `${formatInstant(parseISO(startDate), spoken)}: ${formatMoney(amount, currency)}`,
    );
  return (
    <ColumnChart
      description={`Earnings. ${amounts.join('; ')}`}
      columns={points.map(({ startDate, amount }, index) => ({
        value: amount,
        label: formatInstant(parseISO(startDate), axis),
        isHighlighted: index === points.length - 1,
      }))}
    />
  );
}

function AssessmentBreakdown({ earnings, currency }: BreakdownProps): ReactElement {
  return (
    <Column gap="md">
      {earnings.assessments.map(({ assessmentId, title, saleCount, amount }) => (
        <Column key={assessmentId} gap="xs">
          <DetailRow
            label={`${title} · ${formatCount(saleCount, 'sale')}`}
            value={formatMoney(amount, currency)}
          />
          <ProgressBar
            label={`Share of ${title}`}
            ratio={calculateRatio(amount, Math.abs(earnings.total))}
          />
        </Column>
      ))}
    </Column>
  );
}
