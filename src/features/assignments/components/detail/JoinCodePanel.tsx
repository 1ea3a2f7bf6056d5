import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import {
  Button,
  Card,
  Chip,
  Column,
  DetailRow,
  NameHeading,
  QrCode,
  Row,
  Text,
} from '@/components';
import { useRevokeJoinCode } from '@/hooks/api/useSelfRegistration';
import { useConfirm } from '@/hooks/useConfirm';
import { useCopyText } from '@/hooks/useCopyText';
import { useInstitution } from '@/hooks/useSession';
import { useShareText } from '@/hooks/useShareText';
import { useWebLink } from '@/hooks/useWebLink';
import { formatNumber } from '@/utils/text';

type JoinCodePanelProps = Schemas['SelfRegistrationSettings'] & {
  assignment: Schemas['AssignmentDetail'];
  joinCode: string;
};

export function JoinCodePanel({
  assignment,
  joinCode,
  destinationGroupName,
  seatLimit,
}: JoinCodePanelProps): ReactElement {
  const copyText = useCopyText();
  const shareText = useShareText();
  const institution = useInstitution();
  const confirm = useConfirm();
  const revokeJoinCode = useRevokeJoinCode(assignment.id);
  const { title } = assignment.assessment;
  const link = useWebLink(`join/${joinCode}`);
  const invitation = `Join ${title} at ${institution.name}: open ${link} or enter the code ${joinCode} in the app.`;

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Turn off this code?',
      message: 'The code, link and QR code stop working for good. Those who have joined stay.',
      confirmLabel: 'Turn off',
      isDestructive: true,
    });
    if (isConfirmed) {
      revokeJoinCode.mutate();
    }
  }

  return (
    <>
      <Column gap="xs">
        <NameHeading align="center">{title}</NameHeading>
        <Text color="muted" align="center">
          Anyone with this code can join.
        </Text>
      </Column>
      <QrCode value={link} label="QR code that opens the join link" />
      <Text selectable variant="figure" align="center" style={{ letterSpacing: 3 }}>
        {joinCode}
      </Text>
      <Row gap="sm" justify="center" isWrapping>
        <Chip label="Copy code" icon="content-copy" onPress={() => copyText(joinCode, 'Code')} />
        <Chip
          label="Share link"
          icon="share-variant-outline"
          onPress={() => shareText(invitation)}
        />
      </Row>
      <Card>
        <DetailRow label="Joined" value={formatNumber(assignment.counts.total)} />
        <DetailRow label="Seat limit" value={seatLimit ? formatNumber(seatLimit) : 'None'} />
        <DetailRow label="Group for newcomers" value={destinationGroupName ?? 'None'} />
      </Card>
      <Button
        label="Turn off this code"
        variant="dangerOutline"
        isBusy={revokeJoinCode.isPending}
        onPress={confirmRevocation}
      />
    </>
  );
}
