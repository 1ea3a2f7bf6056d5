import type { TabName } from '@/types/navigation';

import { useStackNavigation } from './useStackNavigation';

/** Returns a function that closes any stacked screens and shows a tab. */
export function useOpenTab(): (name: TabName) => void {
  const navigation = useStackNavigation();
  return name =>
    navigation.navigate('Main', { screen: 'Tabs', params: { screen: name } }, { pop: true });
}
