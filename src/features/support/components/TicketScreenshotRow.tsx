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
  const loadScreenshot = useLoadTicketScreenshot(ticketId);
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
            isBusy={loadScreenshot.isPending}
            onPress={loadScreenshot.mutate}
          />
        }
      />
      {loadScreenshot.data && (
        <Sheet title="Screenshot" onClose={loadScreenshot.reset}>
          <Image
            accessible
            role="img"
            aria-label="Attached screenshot"
            source={{ uri: loadScreenshot.data.dataUri }}
            resizeMode="contain"
            style={{ height, borderRadius: radius.card, backgroundColor: colors.track }}
          />
        </Sheet>
      )}
    </>
  );
}
