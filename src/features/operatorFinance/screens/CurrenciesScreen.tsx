import type { ReactElement } from 'react';
