import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { createDeviceServices } from '@/core/services/deviceServices';

import { App } from './App';

// app.config.ts fails the build unless serverUrl is set.
const services = createDeviceServices(Constants.expoConfig?.extra?.serverUrl);

registerRootComponent(() => createElement(App, { services }));
