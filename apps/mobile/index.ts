import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { deviceServices } from './src/services/deviceServices';

// metro.config.js refuses to bundle this entry unless the address is an https URL.
const services = { ...deviceServices, apiUrl: String(process.env.EXPO_PUBLIC_API_URL) };

registerRootComponent(() => createElement(App, { services }));
