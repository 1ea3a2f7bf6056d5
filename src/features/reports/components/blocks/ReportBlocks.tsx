import type { ReactElement } from 'react';

import { Banner, Card, Text } from '@/components';
import { spacing } from '@/theme/tokens';

import { AdviceList, type AdviceActions } from './AdviceList';
import { CareerList, type CareerActions } from './CareerList';
import { FigureCard, PanelsCard } from './FigureCards';
import { Note } from './Note';
import { TableCard } from './TableCard';
import type { ReportBlock } from '../../document/types';

type BlockActions = AdviceActions & CareerActions;

export function ReportBlocks({
  blocks,
  ...actions
}: BlockActions & { blocks: readonly ReportBlock[] }): ReactElement {
  return (
    <>
      {blocks.map((block, index) => (
        <BlockView key={index} block={block} actions={actions} />
      ))}
    </>
  );
}

function BlockView({
  block,
  actions,
}: {
  block: ReportBlock;
  actions: BlockActions;
}): ReactElement {
  switch (block.kind) {
    case 'text':
      return (
        <Card style={{ gap: spacing.xs }}>
          <Text>{block.text}</Text>
          <Note text={block.note} />
        </Card>
      );
    case 'notice':
      return <Banner tone={block.tone} message={block.message} />;
    case 'figure':
      return <FigureCard {...block} />;
    case 'panels':
      return <PanelsCard {...block} />;
    case 'table':
      return <TableCard {...block} />;
    case 'advice':
      return <AdviceList {...block} {...actions} />;
    case 'careers':
      return <CareerList {...block} {...actions} />;
  }
}
