import { type ReactElement, useState } from 'react';

import {
  Banner,
  BrandHeader,
  Button,
  EqualRow,
  ProgressBar,
  Screen,
  ScrollBody,
  Text,
  TitleBar,
} from '@/components';
import { ItemView } from '@/components/assessment/ItemView';
import type { AssessmentDefinition } from '@/hooks/api/useOperatorAssessments';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { calculateRatio } from '@/utils/text';

import { AssessmentLoader } from '../components/AssessmentLoader';
import { describeItem } from '../labels';

export function AssessmentPreviewScreen(): ReactElement {
  const { assessmentId, itemIndex } = useRouteParams<'AssessmentPreview'>();
  return (
    <AssessmentLoader title="Preview" assessmentId={assessmentId}>
      {({ definition }) => <Preview definition={definition} firstIndex={itemIndex} />}
    </AssessmentLoader>
  );
}

function Preview({
  definition,
  firstIndex,
}: {
  definition: AssessmentDefinition;
  firstIndex: number;
}): ReactElement {
  const navigation = useStackNavigation();
  const [index, setIndex] = useState(firstIndex);
  const [answers, setAnswers] = useState<Record<number, number[]>>({});
  const { items, likertLabels } = definition;
  const item = items[index];
  const isLast = index >= items.length - 1;
  const options = item?.options.length
    ? item.options
    : likertLabels.map((label, labelIndex) => ({ label, score: labelIndex + 1 }));

  return (
    <Screen
      header={
        <BrandHeader>
          <TitleBar title={definition.title} backKind="close" color="onPrimary" />
          <Text variant="label" color="onPrimary">
            Question {index + 1} of {items.length}
          </Text>
          <ProgressBar
            label="Progress"
            ratio={calculateRatio(index + 1, items.length)}
            color="onPrimary"
          />
        </BrandHeader>
      }
      footer={
        <EqualRow>
          <Button
            label="Back"
            variant="secondary"
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Button
            label={isLast ? 'Finish' : 'Next'}
            onPress={isLast ? navigation.goBack : () => setIndex(index + 1)}
          />
        </EqualRow>
      }
    >
      {item && (
        <ScrollBody key={index}>
          <ItemView
            item={{ ...item, options }}
            prompt={definition.itemPrompt}
            optionIndexes={answers[index] ?? []}
            onChange={optionIndexes => setAnswers({ ...answers, [index]: optionIndexes })}
          />
          <Banner
            tone="muted"
            icon="eye-off-outline"
            message={`Hidden from candidates: ${describeItem(definition, item)}`}
          />
        </ScrollBody>
      )}
    </Screen>
  );
}
