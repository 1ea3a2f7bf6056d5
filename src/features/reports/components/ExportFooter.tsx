import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Row } from '@/components';
import { useIdentity } from '@/hooks/useSession';

import { TemplateButton, type TemplateButtonProps } from './TemplateButton';

interface ExportFooterProps extends TemplateButtonProps {
  isExporting: boolean;
  onExport(): void;
}

/** The footer of a report for staff. A mentor always reads the default template. */
export function ExportFooter({
  isExporting,
  onExport,
  ...templateProps
}: ExportFooterProps): ReactElement {
  const { role } = useIdentity();
  return (
    <Row isWrapping>
      {role !== 'mentor' && (
        <View style={styles.action}>
          <TemplateButton {...templateProps} />
        </View>
      )}
      <View style={styles.action}>
        <Button label="Export PDF" icon="file-pdf-box" isBusy={isExporting} onPress={onExport} />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
