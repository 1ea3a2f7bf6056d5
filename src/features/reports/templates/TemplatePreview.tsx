import type { ReactElement } from 'react';

import { HeroCard, Section } from '@/components';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { ReportHeadline } from '../components/ReportHeadline';
import { ReportBlocks } from '../components/blocks/ReportBlocks';
import { createIndividualDocument } from '../document/individualDocument';
import { createSampleResult } from '../document/sampleResult';
import type { ReportSection } from '../document/types';

export function TemplatePreview({
  sections,
}: {
  sections: readonly ReportSection[];
}): ReactElement {
  const document = createIndividualDocument(createSampleResult(useCurrentTime()), sections, true);
  return (
    <Section title="Preview with sample scores">
      <HeroCard>
        <ReportHeadline document={document} />
      </HeroCard>
      <ReportBlocks blocks={document.blocks} />
    </Section>
  );
}
