import Bug from 'lucide-react-native/icons/bug';
import LogIn from 'lucide-react-native/icons/log-in';
import Megaphone from 'lucide-react-native/icons/megaphone';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { View } from 'react-native';

import { apiClient } from '../src/api/client';
import { ListRow } from '../src/components/ListRow';
import { ListSection } from '../src/components/ListSection';
import { useSignInStore } from '../src/stores/signInStore';
import { showErrorToast, showToast } from '../src/stores/toastStore';
import { useAdPreviewStore } from './adSlot.placeholder';
import type { FakeBilling, FakeBillingMode } from './billing.fake';

const TEST_LOGINS = [
  { title: 'Free test account', email: 'free@example.com' },
  { title: 'Premium test account', email: 'premium@example.com' },
];

const BILLING_MODES: { mode: FakeBillingMode; title: string }[] = [
  { mode: 'succeed', title: 'Purchases succeed' },
  { mode: 'cancel', title: 'Purchases are cancelled' },
  { mode: 'fail', title: 'Purchases fail' },
  { mode: 'no_plans', title: 'No plans are on sale' },
  { mode: 'unreachable', title: 'The store is unreachable' },
  { mode: 'unresponsive', title: 'Prices never arrive' },
];

async function signInWithTestLogin(email: string): Promise<void> {
  const response = await apiClient.post<{ link: string }>(
    '/dev/sign-in-link',
    { email },
    { isAnonymous: true },
  );
  useSignInStore.getState().receiveLink(response.data.link);
}

function BillingSwitches({ billing }: { billing: FakeBilling }) {
  const [selectedMode, setSelectedMode] = useState(billing.getMode);
  return (
    <View role="radiogroup" aria-label="Fake billing">
      <ListSection title="Development: fake billing">
        {BILLING_MODES.map(({ mode, title }) => (
          <ListRow
            key={mode}
            title={title}
            isSelected={mode === selectedMode}
            onPress={() => {
              billing.setMode(mode);
              setSelectedMode(mode);
            }}
          />
        ))}
      </ListSection>
    </View>
  );
}

export function DevPanel({ billing }: { billing: FakeBilling }) {
  const { showsHouseAds } = useAdPreviewStore();
  const [shouldCrash, setShouldCrash] = useState(false);
  if (shouldCrash) throw new Error('DevPanel threw a test error: shouldCrash=true');

  return (
    <>
      <ListSection title="Development: test logins">
        {TEST_LOGINS.map(({ title, email }) => (
          <ListRow
            key={email}
            icon={LogIn}
            title={title}
            onPress={() => signInWithTestLogin(email).catch(showErrorToast)}
          />
        ))}
      </ListSection>
      <BillingSwitches billing={billing} />
      <ListSection
        title="Development: other"
        footer="The engine switches and the inbox are on the stub server’s page."
      >
        <ListRow
          icon={ReceiptText}
          title="Forget the fake purchase"
          onPress={() => {
            billing.clearPurchase();
            showToast('The fake store has no purchase now.');
          }}
        />
        <ListRow
          icon={Megaphone}
          title="Ad source"
          value={showsHouseAds ? 'House ads' : 'Placeholders'}
          onPress={() => useAdPreviewStore.setState({ showsHouseAds: !showsHouseAds })}
        />
        <ListRow icon={Bug} title="Crash this screen" onPress={() => setShouldCrash(true)} />
      </ListSection>
    </>
  );
}
