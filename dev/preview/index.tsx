import './platformGaps';

import { createRoot } from 'react-dom/client';

import { createRuntime } from '@/services/runtime';

import { DevApp } from '../DevApp';
import { createBrowserServices } from './browserServices';
import { browserViews } from './browserViews';
import { simulateFontScale } from './fontScale';
import { createFakeBilling } from '../fakes/billing';

const searchParams = new URLSearchParams(location.search);
const fontScale = Number(searchParams.get('fontScale'));
if (fontScale > 1) {
  simulateFontScale(fontScale);
}

const apiUrl = searchParams.get('api') ?? `http://${location.hostname}:8000`;
const billing = createFakeBilling();
const runtime = createRuntime(
  { apiUrl, institutionCode: null },
  createBrowserServices(billing),
  browserViews,
);

createRoot(document.querySelector('#root') as Element).render(
  <DevApp runtime={runtime} billing={billing} />,
);
