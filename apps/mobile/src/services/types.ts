import type { AdSlot } from './adSlot/types';
import type { Billing } from './billing/types';
import type { DatabaseService } from './database/types';
import type { Dictation } from './dictation/types';
import type { Files } from './files/types';
import type { IncomingShare } from './incomingShare/types';
import type { Links } from './links/types';
import type { NetworkService } from './network/types';
import type { SecureStorageService } from './secureStorage/types';
import type { Speech } from './speech/types';
import type { SystemAppearance } from './systemAppearance/types';
import type { TextSharing } from './textSharing/types';

/** What an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  adSlot: AdSlot;
  billing: Billing;
  database: DatabaseService;
  dictation: Dictation;
  files: Files;
  incomingShare: IncomingShare;
  links: Links;
  network: NetworkService;
  secureStorage: SecureStorageService;
  speech: Speech;
  systemAppearance: SystemAppearance;
  textSharing: TextSharing;
}
