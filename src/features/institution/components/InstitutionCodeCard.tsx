import type { ReactElement } from 'react';

import { Card, Chip, Column, QrCode, Row, Text } from '@/components';
import type { InstitutionSettings } from '@/hooks/api/useInstitutionSettings';
import { useServices } from '@/hooks/useRuntime';
import { useShareText } from '@/hooks/useShareText';
import { useToast } from '@/hooks/useToast';
import { useWebLink } from '@/hooks/useWebLink';

export function InstitutionCodeCard({ settings }: { settings: InstitutionSettings }): ReactElement {
  const { sharing } = useServices();
  const shareText = useShareText();
  const toast = useToast();
  const { name, code, status } = settings;
  const link = useWebLink(`institution/${code}`);

  function copyCode(): void {
    sharing.copyText(code);
    toast.showSuccess('Code copied');
  }

  return (
    <Card>
      <QrCode value={link} label={`QR code that opens ${name}`} />
      <Column>
        <Text variant="heading" align="center" selectable>
          {code}
        </Text>
        <Text variant="caption" color="muted" align="center">
          {status === 'active'
            ? 'Opens the app with your name, logo and colors.'
            : 'Works only while your center is approved and active.'}
        </Text>
      </Column>
      <Row gap="sm" justify="center" isWrapping>
        <Chip label="Copy code" icon="content-copy" onPress={copyCode} />
        <Chip
          label="Share link"
          icon="share-variant-outline"
          onPress={() => shareText(`Open ${name} with the code ${code}: ${link}`)}
        />
      </Row>
    </Card>
  );
}
