import type { ReactElement } from 'react';

import { Column, Logo, Row, Text } from '@/components';

import type { ReportDocument } from '../document/types';

// The headline is in a header that does not scroll, so it must leave room for the report.
const MAX_FONT_SCALE = 1.3;

/** The headline of an individual report, for a BrandSurface. */
export function ReportHeadline({ document }: { document: ReportDocument }): ReactElement {
  return (
    <Row>
      <Column isFilling>
        <Text
          variant="caption"
          color="onPrimary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {document.headlineLabel}
        </Text>
        <Text
          variant="heading"
          color="onPrimary"
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {document.headline}
        </Text>
      </Column>
      <Logo size={48} />
    </Row>
  );
}
