import '@expo/metro-runtime';
import '@/lib/core/startupPolyfills';
import './browser/preview.css';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { use, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import appConfig from '@/app.json';
import { AppRoot } from '@/components/AppRoot';
import { PremiumAd } from '@/components/system/premium/PremiumAd';
import { browserServices } from '@/dev/browser/browserServices';
import { FakeAdSlot } from '@/dev/fakes/FakeAdSlot';
import { FakeBilling } from '@/dev/fakes/FakeBilling';
import { offlineNetwork } from '@/dev/fakes/offlineNetwork';
import { readFakeOption } from '@/dev/fakes/readFakeOption';
import { DEV_SERVER_PORT } from '@/dev/server/devServerPort';
import type { PlatformServices, Services } from '@/lib/services/services';

// A phone detaches inactive tabs by default. This makes the browser preview do the same.
enableScreens();

/** A phone keeps its native services. The import is dynamic because a browser bundle cannot contain them. */
async function loadPlatformServices(): Promise<PlatformServices> {
  return Platform.OS === 'web'
    ? browserServices
    : (await import('@/components/nativeServices')).nativeServices;
}

/** Returns the address of the development server on the Metro host. An exported preview has none. */
function getDevServerUrl(): string | null {
  if (process.env.NODE_ENV !== 'development') return null;
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

async function loadServices(): Promise<Services> {
  const platformServices = await loadPlatformServices();
  const apiBaseUrl = readFakeOption('apiBaseUrl') ?? getDevServerUrl();
  return {
    ...platformServices,
    ...(apiBaseUrl ? { apiBaseUrl } : { apiBaseUrl: '', network: offlineNetwork }),
    appVersion: appConfig.expo.version,
    billing: new FakeBilling(process.env.EXPO_PUBLIC_PURCHASE_OUTCOME),
    AdSlot: readFakeOption('adSlot') === 'production' ? PremiumAd : FakeAdSlot,
  };
}

const servicesPromise = loadServices();

function DevRoot(): ReactElement {
  return <AppRoot services={use(servicesPromise)} />;
}

registerRootComponent(DevRoot);
