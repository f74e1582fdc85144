// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { useState } from 'react';
import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { apiUrl, mapboxToken } from './build-config.json';
import { createApiServices } from './src/services/api/apiServices';
import { createHttpClient } from './src/services/api/httpClient';
import { createDeviceServices } from './src/services/device/deviceServices';
import { getDeviceLocale } from './src/services/device/locale';

const processServices = {
  ...createApiServices(createHttpClient(apiUrl)),
  ...createDeviceServices(mapboxToken),
};

function Root() {
  // After a change of language, Android remounts the app in the same process.
  const [services] = useState(() => ({
    ...processServices,
    locale: getDeviceLocale(),
  }));
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
