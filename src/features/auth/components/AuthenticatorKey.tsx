import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';

import { Card, Chip, Column, layout, QrCode, Row, Text } from '@/components';
import { useStartMfaSetup } from '@/hooks/api/useMfa';
import { useCopyText } from '@/hooks/useCopyText';
import { useTheme } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';

import { AuthErrorBanner } from './AuthErrorBanner';

/** The new TOTP secret as a QR code, as text, and as a link for an authenticator on this phone. */
export function AuthenticatorKey({ mfaToken }: { mfaToken: string }): ReactElement {
  const { colors } = useTheme();
  const copyText = useCopyText();
  const toast = useToast();
  const { data: setup, error, mutate: startSetup } = useStartMfaSetup();
  useEffect(() => startSetup({ mfaToken }), [mfaToken, startSetup]);

  function openAuthenticator(otpauthUri: string): void {
    Linking.openURL(otpauthUri).catch(() =>
      toast.showError('No authenticator app was found. Install one, then try again.'),
    );
  }

  if (error) {
    return <AuthErrorBanner error={error} onRetry={() => startSetup({ mfaToken })} />;
  }
  if (!setup) {
    return (
      <Card style={[layout.center, styles.placeholder]}>
        <ActivityIndicator aria-label="Loading" color={colors.brand} />
      </Card>
    );
  }
  return (
    <Column gap="sm">
      <QrCode value={setup.otpauthUri} label="QR code for your authenticator app" />
      <Text selectable variant="caption" color="muted" align="center">
        {setup.secret.replace(/.{4}(?!$)/g, '$& ')}
      </Text>
      <Row gap="sm" justify="center" isWrapping>
        <Chip label="Open authenticator" onPress={() => openAuthenticator(setup.otpauthUri)} />
        <Chip label="Copy key" onPress={() => copyText(setup.secret, 'Key')} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // Takes the room of the loaded content, so that the code boxes do not move.
  placeholder: { alignSelf: 'center', height: 198, marginBottom: 78, width: 198 },
});
