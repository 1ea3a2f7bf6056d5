import type { ReactElement } from 'react';

import { useCopyText } from '@/hooks/useCopyText';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Column, Row } from '../layout/Flex';
import { layout } from '../layout/styles';

/** A person's email and phone number, inside a Card. A press copies one. */
export function ContactRows({
  email,
  phone,
}: {
  email: string;
  phone?: string | null;
}): ReactElement {
  return (
    <Column style={{ marginVertical: -spacing.sm }}>
      <ContactRow icon="email-outline" label="Email" value={email} />
      {phone ? <ContactRow icon="phone-outline" label="Phone number" value={phone} /> : null}
    </Column>
  );
}

interface ContactRowProps {
  icon: IconName;
  label: string;
  value: string;
}

function ContactRow({ icon, label, value }: ContactRowProps): ReactElement {
  const copyText = useCopyText();
  return (
    <Touchable aria-label={`Copy ${value}`} onPress={() => copyText(value, label)}>
      <Row gap="sm" style={{ minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm }}>
        <Icon name={icon} size={20} color="muted" />
        <Text style={layout.fill}>{value}</Text>
        <Icon name="content-copy" size={18} color="brand" />
      </Row>
    </Touchable>
  );
}
