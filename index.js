import { AppRegistry } from 'react-native';

import { App } from '@/App';
import { parseReleaseConfig } from '@/config/appConfig';
import { createNativeServices, nativeViews } from '@/services/native/createNativeServices';
import { createRuntime } from '@/services/runtime';

import { name as appName } from './app.json';

const config = parseReleaseConfig(
  process.env.PATHLOOM_API_URL,
  process.env.PATHLOOM_INSTITUTION_CODE,
);
const runtime = createRuntime(config, createNativeServices(config), nativeViews);

AppRegistry.registerComponent(appName, () => () => <App runtime={runtime} />);
