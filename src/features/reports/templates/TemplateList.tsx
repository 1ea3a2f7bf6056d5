import type { ReactElement } from 'react';

import {
  Badge,
  FloatingButton,
  IconCircle,
  ListCard,
  ListRow,
  QueryView,
  ScrollBody,
  Text,
} from '@/components';
import { useReportTemplates } from '@/hooks/api/useReportTemplates';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';

import { describeSections } from './sections';

export function TemplateList(): ReactElement {
  const navigation = useStackNavigation();
  const canEdit = useIdentity().role === 'admin';
  const query = useReportTemplates();

  function openEditor(templateId?: string): void {
    navigation.navigate('TemplateEditor', { templateId });
  }

  return (
    <>
      <ScrollBody onRefresh={query.refetch} hasFloatingButton={canEdit}>
        <QueryView query={query}>
          {templates => (
            <ListCard>
              {templates.map(({ id, name, sections, isDefault }) => (
                <ListRow
                  key={name}
                  title={name}
                  subtitle={describeSections(sections)}
                  leading={
                    <IconCircle
                      icon={id ? 'file-document-edit-outline' : 'file-document-outline'}
                      tone={id ? 'accent' : 'brand'}
                    />
                  }
                  trailing={isDefault ? <Badge label="Default" tone="success" /> : undefined}
                  onPress={canEdit ? () => openEditor(id ?? undefined) : undefined}
                />
              ))}
            </ListCard>
          )}
        </QueryView>
        <Text variant="caption" color="muted">
          A template sets which sections a report shows, on screen and in the PDF. Candidates see
          the default one.
          {!canEdit && ' Administrators can change templates.'}
        </Text>
      </ScrollBody>
      {canEdit && <FloatingButton label="New template" onPress={openEditor} />}
    </>
  );
}
