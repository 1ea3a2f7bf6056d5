import { type RouteProp, useRoute } from '@react-navigation/native';

import type { StackParams } from '@/types/navigation';

export function useRouteParams<Name extends keyof StackParams>(): StackParams[Name] {
  return useRoute<RouteProp<StackParams, Name>>().params as StackParams[Name];
}
