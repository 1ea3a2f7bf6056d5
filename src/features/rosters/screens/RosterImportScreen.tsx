import { type ReactElement, useState } from 'react';

import {
  Banner,
  Button,
  ErrorBanner,
  Screen,
  ScreenHeader,
  ScrollBody,
  HelpButton,
} from '@/components';
import { GroupField } from '@/components/groups/GroupFields';
import { InvitationNotice } from '@/components/groups/InvitationNotice';
import { useGroups } from '@/hooks/api/useGroups';
import { useImportRoster, usePreviewRoster } from '@/hooks/api/useRosters';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { usePickDocument } from '@/hooks/usePickDocument';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useIdentity } from '@/hooks/useSession';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { formatCount } from '@/utils/text';

import { RosterExample } from '../components/RosterExample';
import { RosterFileCard } from '../components/RosterFileCard';
import { RosterReport } from '../components/RosterReport';

const HELP_STEPS = [
  'Give your columns the titles Name and Email. First name and Last name work too, and so do exports from Google, Microsoft and Moodle.',
  'To sort people into sub-groups, add a Group column with a path such as Year 12/Class 1.',
  'Save the sheet as CSV, with up to 2,000 rows. Other columns, such as passwords, are never stored.',
  'Check the preview. Nobody is added or invited until you confirm.',
];

export function RosterImportScreen(): ReactElement {
  const navigation = useStackNavigation();
  const isAdmin = useIdentity().role === 'admin';
  const [groupId, setGroupId] = useState(useRouteParams<'RosterImport'>()?.groupId);
  const groups = useGroups().data?.items;
  const group = groups?.find(({ id }) => id === groupId);
  const previewRoster = usePreviewRoster();
  const importRoster = useImportRoster();
  const pickFile = usePickDocument(
    'csv',
    file => groupId && previewRoster.mutate({ groupId, file }),
  );
  const readyCount = previewRoster.data?.candidates.length ?? 0;
  const isImported = importRoster.isSuccess;
  useDiscardGuard(readyCount > 0 && !isImported);

  function selectGroup(selectedId: string): void {
    previewRoster.reset();
    setGroupId(selectedId);
  }

  function renderFooter(): ReactElement {
    if (isImported) {
      return <Button label="Done" onPress={navigation.goBack} />;
    }
    if (previewRoster.isSuccess && readyCount > 0) {
      return (
        <Button
          label={`Add ${formatCount(readyCount, 'candidate')}`}
          isBusy={importRoster.isPending}
          onPress={() => importRoster.mutate(previewRoster.variables)}
        />
      );
    }
    return (
      <Button
        label="Choose a CSV file"
        icon="file-upload-outline"
        isBusy={previewRoster.isPending}
        isDisabled={!groupId}
        onPress={pickFile}
      />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={group ? `Import to ${group.name}` : 'Import candidates'}
          backKind="close"
          actions={<HelpButton title="Importing a list" steps={HELP_STEPS} />}
        />
      }
      footer={renderFooter()}
    >
      {previewRoster.isSuccess ? (
        <RosterReport
          roster={importRoster.data ?? previewRoster.data}
          isImported={isImported}
          header={
            <RosterFileCard
              fileName={previewRoster.variables.file.name}
              roster={previewRoster.data}
              onChange={isImported || importRoster.isPending ? undefined : pickFile}
            />
          }
        />
      ) : (
        <ScrollBody>
          <ErrorBanner error={previewRoster.error} />
          <RosterExample />
          {isAdmin && groups?.length === 0 ? (
            <Banner
              tone="warning"
              message="You need a group to import into."
              action={{ label: 'Add a group', onPress: () => navigation.navigate('GroupForm') }}
            />
          ) : (
            <GroupField
              label="Import to"
              placeholder="Choose a group"
              value={groupId}
              onChange={selectGroup}
            />
          )}
          <InvitationNotice />
        </ScrollBody>
      )}
    </Screen>
  );
}
