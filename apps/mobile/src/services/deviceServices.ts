import { deviceAdSlot } from './adSlot/device';
import { deviceBilling } from './billing/device';
import { deviceDatabase } from './database/device';
import { deviceDictation } from './dictation/device';
import { deviceFiles } from './files/device';
import { deviceIncomingShare } from './incomingShare/device';
import { deviceLinks } from './links/device';
import { deviceNetwork } from './network/device';
import { deviceSecureStorage } from './secureStorage/device';
import { deviceSpeech } from './speech/device';
import { deviceSystemAppearance } from './systemAppearance/device';
import { deviceTextSharing } from './textSharing/device';
import type { Services } from './types';

export const deviceServices: Omit<Services, 'apiUrl'> = {
  adSlot: deviceAdSlot,
  billing: deviceBilling,
  database: deviceDatabase,
  dictation: deviceDictation,
  files: deviceFiles,
  incomingShare: deviceIncomingShare,
  links: deviceLinks,
  network: deviceNetwork,
  secureStorage: deviceSecureStorage,
  speech: deviceSpeech,
  systemAppearance: deviceSystemAppearance,
  textSharing: deviceTextSharing,
};
