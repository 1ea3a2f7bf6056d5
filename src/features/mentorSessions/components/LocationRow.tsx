import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { Icon, IconCircle, ListRow } from '@/components';
import { useToast } from '@/hooks/useToast';

const WEB_LINK_PATTERN = /^https?:\/\/\S+$/i;

export function LocationRow({ location }: { location: string }): ReactElement {
  const toast = useToast();
  if (!WEB_LINK_PATTERN.test(location)) {
    return (
      <ListRow
        title="Where to meet"
        subtitle={location}
        leading={<IconCircle icon="map-marker-outline" tone="success" />}
      />
    );
  }
  return (
    <ListRow
      title="Join online"
      subtitle={location}
      leading={<IconCircle icon="video-outline" tone="success" />}
      trailing={<Icon name="open-in-new" size={20} color="muted" />}
      onPress={() =>
        Linking.openURL(location).catch(() => toast.showError('This link could not be opened.'))
      }
    />
  );
}
