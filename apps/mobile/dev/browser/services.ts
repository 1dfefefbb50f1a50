import type { Services } from '../../src/services/types';
import { browserDictation } from './dictation';
import { browserFiles } from './files';
import { browserIncomingShare } from './incomingShare';
import { browserLinks } from './links';
import { browserNetwork } from './network';
import { browserSecureStorage } from './secureStorage';
import { browserSpeech } from './speech';
import { browserSystemAppearance } from './systemAppearance';
import { browserTextSharing } from './textSharing';

/** Stand-ins for the device services that don't work in a browser. */
export const browserServices = {
  dictation: browserDictation,
  files: browserFiles,
  incomingShare: browserIncomingShare,
  links: browserLinks,
  network: browserNetwork,
  secureStorage: browserSecureStorage,
  speech: browserSpeech,
  systemAppearance: browserSystemAppearance,
  textSharing: browserTextSharing,
} satisfies Partial<Services>;
