import type { ReactElement } from 'react';

import { Card, Chip, Column, QrCode, Row, Text } from '@/components';
import type { InstitutionSettings } from '@/hooks/api/useInstitutionSettings';
import { useCopyText } from '@/hooks/useCopyText';
import { useShareText } from '@/hooks/useShareText';
import { useWebLink } from '@/hooks/useWebLink';

export function InstitutionCodeCard({ settings }: { settings: InstitutionSettings }): ReactElement {
  const copyText = useCopyText();
  const shareText = useShareText();
  const { name, code, status } = settings;
  const link = useWebLink(`institution/${code}`);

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
        <Chip label="Copy code" icon="content-copy" onPress={() => copyText(code, 'Code')} />
        <Chip
          label="Share link"
          icon="share-variant-outline"
          onPress={() => shareText(`Open ${name} with the code ${code}: ${link}`)}
        />
      </Row>
    </Card>
  );
}
