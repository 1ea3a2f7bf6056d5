import { type ReactElement, useState } from 'react';

import { Sheet } from './Sheet';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { TintedCircle } from '../common/IconCircle';
import { Text } from '../common/Text';
import { Row } from '../layout/Flex';
import { layout } from '../layout/styles';

/** A header action that explains the screen in a few short steps. */
export function HelpButton({
  title,
  steps,
}: {
  title: string;
  steps: readonly string[];
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="help-circle-outline" label="Help" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {steps.map((step, index) => (
            <Row key={step} align="flex-start">
              <TintedCircle size={26}>
                <Text variant="label" color="brand" allowFontScaling={false}>
                  {index + 1}
                </Text>
              </TintedCircle>
              <Text style={layout.fill}>{step}</Text>
            </Row>
          ))}
          <Button label="Got it" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
