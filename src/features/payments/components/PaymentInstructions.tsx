import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button, Card, Column, Divider, IconButton, Row, Text } from '@/components';
import { PAYMENT_METHODS } from '@/components/money/labels';
import { useCopyText } from '@/hooks/useCopyText';
import { useToast } from '@/hooks/useToast';
import { formatAmountInput, formatMoney } from '@/utils/money';

export function PaymentInstructions({
  payment,
}: {
  payment: Schemas['PaymentDetail'];
}): ReactElement {
  const { amount, currency, reference, method, option } = payment;
  const toast = useToast();
  const paymentUrl = option?.paymentUrl;

  return (
    <>
      <Card>
        <CopyableValue
          name="Amount"
          text={formatMoney(amount, currency)}
          copiedText={formatAmountInput(amount, currency)}
        />
        <Divider />
        <CopyableValue name="Reference" text={reference} copiedText={reference} />
      </Card>
      <Card>
        <Text role="heading" variant="subtitle">
          {PAYMENT_METHODS[method].label}
        </Text>
        {!option && <Text>This way to pay is no longer available. Choose another one.</Text>}
        {option?.instructions ? <Text selectable>{option.instructions}</Text> : null}
        {paymentUrl ? (
          <Button
            label="Open payment page"
            icon="open-in-new"
            onPress={() =>
              Linking.openURL(paymentUrl).catch(() =>
                toast.showError('No browser could open the payment page.'),
              )
            }
          />
        ) : null}
        <Text variant="caption" color="muted">
          Send the exact amount and include the reference, or we cannot match your payment.
        </Text>
      </Card>
    </>
  );
}

interface CopyableValueProps {
  name: string;
  text: string;
  copiedText: string;
}

function CopyableValue({ name, text, copiedText }: CopyableValueProps): ReactElement {
  const copyText = useCopyText();
  return (
    <Row>
      <Column isFilling>
        <Text variant="caption" color="muted">
          {name}
        </Text>
        <Text variant="heading" isTabular selectable>
          {text}
        </Text>
      </Column>
      <IconButton
        icon="content-copy"
        label={`Copy ${name.toLowerCase()}`}
        color="brand"
        onPress={() => copyText(copiedText, name)}
      />
    </Row>
  );
}
