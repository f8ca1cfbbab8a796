import '@/lib/core/startupPolyfills';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import appConfig from '@/app.json';
import { AppRoot } from '@/components/AppRoot';
import { nativeServices } from '@/components/nativeServices';
import { PremiumAd } from '@/components/system/premium/PremiumAd';
import { NativeBilling } from '@/lib/services/native/NativeBilling';
import type { Services } from '@/lib/services/services';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_BASE_URL;
if (!apiBaseUrl) throw new Error('EXPO_PUBLIC_API_BASE_URL was not set when this bundle was built.');

const services: Services = {
  ...nativeServices,
  apiBaseUrl,
  appVersion: appConfig.expo.version,
  billing: new NativeBilling(),
  AdSlot: PremiumAd,
};

registerRootComponent(() => createElement(AppRoot, { services }));
