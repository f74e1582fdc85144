// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { apiUrl, mapboxToken } from './build-config.json';
import { createApiServices } from './src/services/api/apiServices';
import { createHttpClient } from './src/services/api/httpClient';
import { createDeviceServices } from './src/services/device/deviceServices';

const services = {
  ...createApiServices(createHttpClient(apiUrl)),
  ...createDeviceServices(mapboxToken),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
