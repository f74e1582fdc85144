import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../services';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL. With that off, isInternetReachable
  // can be false on a working connection, so only isConnected is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    watchOnline(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        // Null means not yet known, and a request is then worth trying.
        const isOnline = isConnected !== false;
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
