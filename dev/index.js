import { AppRegistry, NativeModules } from 'react-native';

import { createNativeServices, nativeViews } from '@/services/native/createNativeServices';
import { createRuntime } from '@/services/runtime';

import { name as appName } from '../app.json';
import { DevApp } from './DevApp';
import { createFakeBilling } from './fakes/billing';

// The API runs on the machine that serves this bundle.
const metroHost = new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
const config = { apiUrl: `http://${metroHost}:8000`, institutionCode: null };
const billing = createFakeBilling();
const runtime = createRuntime(config, { ...createNativeServices(config), billing }, nativeViews);

AppRegistry.registerComponent(appName, () => () => <DevApp runtime={runtime} billing={billing} />);
