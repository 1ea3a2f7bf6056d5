import { type ReactElement, useState } from 'react';

import { Button, OptionSheet, QueryFallback, Sheet } from '@/components';
import { type ReportTemplate, useReportTemplates } from '@/hooks/api/useReportTemplates';

import { describeSections } from '../templates/sections';

export interface TemplateButtonProps {
  /** Null while the report follows the default template. */
  template: ReportTemplate | null;
  onChangeTemplate(template: ReportTemplate | null): void;
}

export function TemplateButton({ template, onChangeTemplate }: TemplateButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const query = useReportTemplates(isOpen);

  function renderSheet(): ReactElement {
    const templates = query.data;
    const sheetProps = { title: 'Choose a template', onClose: () => setIsOpen(false) };
    return templates ? (
      <OptionSheet
        {...sheetProps}
        options={templates.map(({ id, name, sections }) => ({
          value: id,
          label: name,
          description: describeSections(sections),
        }))}
        value={(template ?? templates.find(({ isDefault }) => isDefault))?.id}
        onSelect={selectedId =>
          onChangeTemplate(templates.find(({ id }) => id === selectedId) ?? null)
        }
      />
    ) : (
      <Sheet {...sheetProps}>
        <QueryFallback query={query} />
      </Sheet>
    );
  }

  return (
    <>
      <Button label="Template" variant="secondary" onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet()}
    </>
  );
}
