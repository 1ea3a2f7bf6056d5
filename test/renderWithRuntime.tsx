import { renderAsync } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime } from '@/services/runtime';

import { createFakeServices } from './fakeServices';

/** Renders `element` on fake hardware, without the app around it or a server. */
export async function renderWithRuntime(element: ReactElement): Promise<void> {
  const runtime = createRuntime(
    { apiUrl: '', institutionCode: null },
    { ...createFakeServices(), connectivity: { subscribe: () => () => {} } },
    { Gradient: () => null, DatePicker: () => null },
  );
  await renderAsync(<RuntimeContext value={runtime}>{element}</RuntimeContext>);
}
