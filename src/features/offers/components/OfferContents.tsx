import { type ReactElement, useState } from 'react';

import type { Schemas } from '@/api/types';
import { Button, Column, IconCircle, ListCard, ListRow, Sheet, Text } from '@/components';
import { ItemView } from '@/components/assessment/ItemView';
import { formatCount } from '@/utils/text';

interface OfferSheetProps {
  offer: Schemas['OfferDetail'];
  onClose(): void;
}

export function OfferContents({ offer }: Pick<OfferSheetProps, 'offer'>): ReactElement {
  const [openSheet, setOpenSheet] = useState<'samples' | 'scales' | null>(null);
  const hasSamples = offer.sampleQuestions.length > 0;
  return (
    <>
      <ListCard>
        <ListRow
          title="Sample questions"
          subtitle={
            hasSamples
              ? 'See what candidates see'
              : 'Kept private, so that this timed test stays fair'
          }
          leading={
            <IconCircle icon={hasSamples ? 'eye-outline' : 'eye-off-outline'} tone="accent" />
          }
          onPress={hasSamples ? () => setOpenSheet('samples') : undefined}
        />
        <ListRow
          title="What it measures"
          subtitle={formatCount(offer.scales.length, 'area')}
          leading={<IconCircle icon="chart-box-outline" tone="success" />}
          onPress={() => setOpenSheet('scales')}
        />
      </ListCard>
      {openSheet === 'samples' && <SamplesSheet offer={offer} onClose={() => setOpenSheet(null)} />}
      {openSheet === 'scales' && <ScalesSheet offer={offer} onClose={() => setOpenSheet(null)} />}
    </>
  );
}

function SamplesSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const [index, setIndex] = useState(0);
  const [optionIndexes, setOptionIndexes] = useState<number[]>([]);
  const question = offer.sampleQuestions[index];
  const questionCount = offer.sampleQuestions.length;

  function showNextQuestion(): void {
    setIndex(index + 1);
    setOptionIndexes([]);
  }

  return (
    <Sheet title={`Sample ${index + 1} of ${questionCount}`} onClose={onClose}>
      {question && (
        <ItemView
          item={question}
          prompt={offer.itemPrompt}
          optionIndexes={optionIndexes}
          onChange={setOptionIndexes}
        />
      )}
      {index + 1 < questionCount ? (
        <Button label="Next sample" onPress={showNextQuestion} />
      ) : (
        <Button label="Done" onPress={onClose} />
      )}
    </Sheet>
  );
}

function ScalesSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  return (
    <Sheet title="What it measures" onClose={onClose}>
      <Text>{offer.description}</Text>
      {offer.scales.map(({ name, description }, index) => (
        <Column key={index} accessible>
          <Text variant="subtitle" color="brand">
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {description}
          </Text>
        </Column>
      ))}
    </Sheet>
  );
}
