import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOnline } from '@/hooks/useConnection';
import { useTheme } from '@/hooks/useTheme';

/** Spins only for the user's own pull, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={colors.brand}
      colors={[colors.brand]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
