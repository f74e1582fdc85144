import { AxiosError, type AxiosInstance } from 'axios';

import { createHttpClient } from '../../src/services/api/httpClient';
import type { Connectivity } from '../../src/services/services';
import { API_URL } from '../devApi';
import { getSettings, watchSetting } from '../previewSettings';

export const previewConnectivity: Connectivity = {
  watchOnline: listener =>
    watchSetting('isOffline', isOffline => listener(!isOffline)),
};

/** The app's HTTP client, failing while the panel's "Offline" switch is on. */
export function createPreviewClient(): AxiosInstance {
  const client = createHttpClient(API_URL);
  client.interceptors.request.use(config => {
    if (getSettings().isOffline) {
      throw new AxiosError('The preview is offline', AxiosError.ERR_NETWORK);
    }
    return config;
  });
  return client;
}
