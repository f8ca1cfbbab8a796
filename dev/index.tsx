import '@expo/metro-runtime';
import '@/lib/polyfills/startupPolyfills';
import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppRoot } from '@/components/AppRoot';
import type { Services } from '@/lib/services/services';
import { browserServices } from './browser/browserServices';

/** A phone keeps its native services. The import is dynamic because a browser bundle cannot contain them. */
async function loadPlatformServices(): Promise<Services> {
  return Platform.OS === 'web'
    ? browserServices
    : (await import('@/components/providers/nativeServices')).nativeServices;
}

const servicesPromise = loadPlatformServices();

function DevRoot(): ReactElement {
  return <AppRoot services={use(servicesPromise)} />;
}

registerRootComponent(DevRoot);
