import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { deviceServices } from '../src/services/deviceServices';
import type { Services } from '../src/services/types';
import { placeholderAdSlot } from './adSlot.placeholder';
import { getBrowserApiUrl, getDeviceApiUrl } from './apiUrl';
import { createFakeBilling } from './billing.fake';
import { browserServices } from './browser/services';
import { DevPanel } from './DevPanel';

const billing = createFakeBilling();
const platformServices =
  Platform.OS === 'web'
    ? { ...browserServices, apiUrl: getBrowserApiUrl() }
    : { apiUrl: getDeviceApiUrl() };
const services: Services = {
  ...deviceServices,
  ...platformServices,
  billing,
  adSlot: placeholderAdSlot,
};

registerRootComponent(() =>
  createElement(App, { services, accountFooter: createElement(DevPanel, { billing }) }),
);
