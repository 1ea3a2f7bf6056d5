import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  Banner,
  Button,
  Card,
  Chip,
  Row,
  Screen,
  ScreenHeader,
  ScrollBody,
  Text,
} from '@/components';
import { useApiMutation } from '@/hooks/api/useApiMutation';
import { useCopyText } from '@/hooks/useCopyText';
import { useShareText } from '@/hooks/useShareText';
import { useToast } from '@/hooks/useToast';

import { StepIntro } from './StepIntro';

interface RecoveryCodesStepProps {
  codes: string[];
  onDone(): Promise<void>;
}

export function RecoveryCodesStep({ codes, onDone }: RecoveryCodesStepProps): ReactElement {
  const copyText = useCopyText();
  const toast = useToast();
  const text = codes.join('\n');
  const shareText = useShareText();
  const finishSetup = useApiMutation(onDone, { isReadOnly: true });
  usePreventRemove(true, () => toast.showError('Save your codes first. They are shown only once.'));

  return (
    <Screen
      header={<ScreenHeader title="Two-step verification" backKind="none" />}
      footer={
        <Button
          label="I have saved my codes"
          isBusy={finishSetup.isPending}
          onPress={() => finishSetup.mutate()}
        />
      }
    >
      <ScrollBody>
        <StepIntro
          icon="shield-check-outline"
          title="Save your recovery codes"
          message="If you lose your authenticator, any one of these gets you back in."
        />
        <Card>
          <Row isWrapping>
            {codes.map(code => (
              <Text
                key={code}
                selectable
                variant="subtitle"
                align="center"
                isTabular
                style={styles.code}
              >
                {code}
              </Text>
            ))}
          </Row>
        </Card>
        <Row gap="sm" justify="center" isWrapping>
          <Chip label="Copy codes" icon="content-copy" onPress={() => copyText(text, 'Codes')} />
          <Chip label="Share" icon="share-variant-outline" onPress={() => shareText(text)} />
        </Row>
        <Banner
          tone="warning"
          message="They are shown only now. Keep them somewhere other than this phone."
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { flexGrow: 1, minWidth: '45%' },
});
