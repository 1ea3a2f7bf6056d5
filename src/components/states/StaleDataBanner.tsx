import { formatDistance } from 'date-fns/formatDistance';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Query } from '@/hooks/api/useApiQuery';
import { useIsOnline } from '@/hooks/useConnection';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { Banner } from '../common/Banner';

interface StaleDataBannerProps {
  query: Query<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** Says how old cached content is while it cannot be refreshed. */
export function StaleDataBanner({ query, style }: StaleDataBannerProps): ReactElement | null {
  const isOnline = useIsOnline();
  const currentTime = useCurrentTime();
  if (query.data === undefined || (isOnline && !query.isError)) {
    return null;
  }
  const age = query.isPlaceholderData
    ? 'Showing earlier results.'
    : `Updated ${formatDistance(query.dataUpdatedAt, currentTime)} ago.`;
  return (
    <View style={style}>
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        message={`${isOnline ? 'Could not refresh.' : 'Offline.'} ${age}`}
        action={isOnline ? { label: 'Retry', onPress: query.refetch } : undefined}
      />
    </View>
  );
}
