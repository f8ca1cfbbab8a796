import { addEventListener, configure } from '@react-native-community/netinfo';
import { fetch } from 'expo/fetch';
import type { NetworkService } from '@/lib/services/services';

// NetInfo otherwise polls a Google address on iOS.
configure({ reachabilityShouldRun: () => false });

export const nativeNetwork: NetworkService = {
  fetch,

  onReconnect(listener) {
    let isOffline = false;
    return addEventListener(({ isConnected }) => {
      if (isConnected && isOffline) listener();
      isOffline = !isConnected;
    });
  },
};
