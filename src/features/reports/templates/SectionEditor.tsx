import type { ReactElement } from 'react';

import { Field, IconButton, ListCard, ListRow, SelectionMark } from '@/components';
import { useServices } from '@/hooks/useRuntime';
import { MaxFontScaleContext } from '@/hooks/useScreenLayout';

import { SECTION_LABELS, type SectionChoice } from './sections';

// The longest section name must fit beside two buttons.
const MAX_ROW_FONT_SCALE = 1.5;

interface SectionEditorProps {
  choices: readonly SectionChoice[];
  error: string | undefined;
  onChange(choices: SectionChoice[]): void;
}

export function SectionEditor({ choices, error, onChange }: SectionEditorProps): ReactElement {
  const { haptics } = useServices();

  function setChoice(choice: SectionChoice, index: number): void {
    const updatedChoices = choices.filter(({ section }) => section !== choice.section);
    updatedChoices.splice(index, 0, choice);
    haptics.playFeedback('selection');
    onChange(updatedChoices);
  }

  return (
    <Field label="Sections, in order" error={error}>
      <MaxFontScaleContext value={MAX_ROW_FONT_SCALE}>
        <ListCard>
          {choices.map((choice, index) => {
            const { name, description } = SECTION_LABELS[choice.section];
            return (
              <ListRow
                key={choice.section}
                title={name}
                titleColor={choice.isIncluded ? 'text' : 'muted'}
                subtitle={description}
                leading={<SelectionMark isChecked={choice.isIncluded} />}
                selection={{ role: 'checkbox', isChecked: choice.isIncluded }}
                onPress={() => setChoice({ ...choice, isIncluded: !choice.isIncluded }, index)}
                accessory={
                  <>
                    <IconButton
                      icon="chevron-up"
                      label={`Move ${name} up`}
                      isDisabled={index === 0}
                      onPress={() => setChoice(choice, index - 1)}
                    />
                    <IconButton
                      icon="chevron-down"
                      label={`Move ${name} down`}
                      isDisabled={index === choices.length - 1}
                      onPress={() => setChoice(choice, index + 1)}
                    />
                  </>
                }
              />
            );
          })}
        </ListCard>
      </MaxFontScaleContext>
    </Field>
  );
}
