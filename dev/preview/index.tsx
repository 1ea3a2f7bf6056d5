import './fontScale';
import './platformGaps';

import { createRoot } from 'react-dom/client';

import { createRuntime } from '@/services/runtime';

import { DevApp } from '../DevApp';
import { createBrowserServices } from './browserServices';
import { browserViews } from './browserViews';
import { createPreviewControls } from './previewControls';
import { createFakeBilling } from '../fakes/billing';

const apiUrl =
  new URLSearchParams(location.search).get('api') ?? `http://${location.hostname}:8000`;
const billing = createFakeBilling();
const runtime = createRuntime(
  { apiUrl, institutionCode: null },
  createBrowserServices(billing),
  browserViews,
);
globalThis.previewControls = createPreviewControls(runtime);

createRoot(document.querySelector('#root') as Element).render(
  <DevApp runtime={runtime} billing={billing} />,
);
