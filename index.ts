import '@/lib/polyfills/startupPolyfills';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { AppRoot } from '@/components/AppRoot';
import { nativeServices } from '@/components/providers/nativeServices';

registerRootComponent(() => createElement(AppRoot, { services: nativeServices }));
