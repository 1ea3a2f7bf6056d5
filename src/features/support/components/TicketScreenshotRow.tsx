import type { ReactElement } from 'react';
import { Image, useWindowDimensions } from 'react-native';

import { Button, IconCircle, ListRow, Sheet } from '@/components';
import { useLoadTicketScreenshot } from '@/hooks/api/useTickets';
import { useTheme } from '@/hooks/useTheme';
import { radius } from '@/theme/tokens';

const IMAGE_HEIGHT_RATIO = 0.7;

export function TicketScreenshotRow({ ticketId }: { ticketId: string }): ReactElement {
  const { colors } = useTheme();
  const height = useWindowDimensions().height * IMAGE_HEIGHT_RATIO;
  const screenshot = useLoadTicketScreenshot(ticketId);
  return (
    <>
      <ListRow
        title="Screenshot"
        leading={<IconCircle icon="image-outline" tone="accent" />}
        trailing={
          <Button
            label="View"
            variant="secondary"
            isCompact
            isBusy={screenshot.isPending}
            onPress={screenshot.mutate}
          />
        }
      />
      {screenshot.data && (
        <Sheet title="Screenshot" onClose={screenshot.reset}>
          <Image
            accessible
            role="img"
            aria-label="Attached screenshot"
            source={{ uri: screenshot.data.dataUri }}
            resizeMode="contain"
            style={{ height, borderRadius: radius.card, backgroundColor: colors.track }}
          />
        </Sheet>
      )}
    </>
  );
}
