import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Column, FormTextField, IconButton, Row, Section, Text } from '@/components';
import { spacing } from '@/theme/tokens';

import { MAX_OPTION_COUNT } from '../formSchemas';
import { EMPTY_OPTION, type ItemFormValues } from '../itemFormValues';

export function OptionFields({
  control,
  isMultiple,
}: {
  control: Control<ItemFormValues>;
  isMultiple: boolean;
}): ReactElement {
  const { fields, append, remove } = useFieldArray({ control, name: 'options' });
  const addAction = { label: 'Add an answer', onPress: () => append(EMPTY_OPTION) };
  return (
    <Section
      title="Answers and scores"
      action={fields.length < MAX_OPTION_COUNT ? addAction : undefined}
    >
      {fields.map((field, index) => (
        <Row key={field.id} gap="sm" align="flex-start" style={styles.row}>
          <Column isFilling>
            <FormTextField
              control={control}
              name={`options.${index}.label`}
              label={`Answer ${index + 1}`}
              placeholder={`Answer ${index + 1}`}
              isLabelHidden
              multiline
              submitBehavior="blurAndSubmit"
              style={styles.answer}
            />
          </Column>
          <Column style={styles.score}>
            <FormTextField
              control={control}
              name={`options.${index}.score`}
              label={`Score ${index + 1}`}
              placeholder="Score"
              isLabelHidden
              keyboardType="numbers-and-punctuation"
            />
          </Column>
          <IconButton
            icon="close"
            label={`Remove answer ${index + 1}`}
            color="muted"
            isDisabled={fields.length <= 2}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {isMultiple && (
        <Text variant="caption" color="muted">
          The chosen scores are added up, within the range of the scale. Give a wrong answer a
          negative score, and make sure that every candidate can choose something.
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.sm },
  answer: { minHeight: 46 },
  score: { marginRight: -spacing.sm, width: 64 },
});
