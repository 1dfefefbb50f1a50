import { placeholderAdSlot } from '../../dev/adSlot.placeholder';
import { createFakeBilling } from '../../dev/billing.fake';
import type { Account } from '../../src/api/types';
import { createFakeDatabase } from '../fakes/database';
import { createFakeDictation } from '../fakes/dictation';
import { createFakeFiles } from '../fakes/files';
import { createFakeIncomingShare } from '../fakes/incomingShare';
import { createFakeLinks } from '../fakes/links';
import { createFakeNetwork } from '../fakes/network';
import { createFakeSecureStorage } from '../fakes/secureStorage';
import { createFakeSpeech } from '../fakes/speech';
import { createFakeTextSharing } from '../fakes/textSharing';

/** With `user`, the app starts signed in. */
export function createFakeServices(user?: Account) {
  return {
    apiUrl: 'https://api.tutti.test',
    adSlot: placeholderAdSlot,
    billing: createFakeBilling(),
    database: createFakeDatabase(),
    dictation: createFakeDictation(),
    files: createFakeFiles(),
    incomingShare: createFakeIncomingShare(),
    links: createFakeLinks(),
    network: createFakeNetwork(),
    secureStorage: createFakeSecureStorage(user && { sessionToken: 'session-token', user }),
    speech: createFakeSpeech(),
    systemAppearance: { setAppearance: jest.fn() },
    textSharing: createFakeTextSharing(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
