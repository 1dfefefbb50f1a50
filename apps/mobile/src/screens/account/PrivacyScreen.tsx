import Bug from 'lucide-react-native/icons/bug';
import Cloud from 'lucide-react-native/icons/cloud';
import Eraser from 'lucide-react-native/icons/eraser';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Mic from 'lucide-react-native/icons/mic';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { planLimits } from '../../api/generated/catalog';
import type { EngineName } from '../../api/types';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useOfferedEngines } from '../../hooks/useOfferedEngines';
import { PolicyCard } from './PolicyCard';
import { PolicyPage } from './PolicyPage';

const VENDORS: Record<EngineName, { name: string; dataUse: string }> = {
  google: { name: 'Google Translate', dataUse: 'Holds it briefly, and doesn’t train on it.' },
  azure: { name: 'Microsoft Azure', dataUse: 'Doesn’t store it.' },
  amazon: { name: 'Amazon Translate', dataUse: 'May store it and use it to improve its models.' },
  gemini: { name: 'Google Gemini', dataUse: 'Keeps it for a limited time to detect abuse.' },
  qianfan: { name: 'Baidu Qianfan', dataUse: 'Handles it in China, and may keep it.' },
};

function VendorSection() {
  const engines = useOfferedEngines();
  return (
    <ListSection
      title="Who receives your text"
      footer="Combined mode sends your text to every engine on your plan; documents and Translate back can use any of them. Choose a single engine to send a text to that one only. They never receive your email address."
    >
      {engines.map((engine) => (
        <ListRow
          key={engine}
          title={VENDORS[engine].name}
          subtitle={VENDORS[engine].dataUse}
          trailing={
            !planLimits.free.engines.includes(engine) && <Badge label="Premium" hue="blue" />
          }
        />
      ))}
    </ListSection>
  );
}

export function PrivacyScreen() {
  return (
    <PolicyPage>
      <PolicyCard icon={Smartphone} hue="green" title="As a guest">
        Your history stays on this phone. Our server passes your text to the engines and keeps only
        a count of the characters.
      </PolicyCard>
      <PolicyCard icon={Cloud} hue="blue" title="When you sign in">
        We store your email address, plan, usage, history, presets, glossary and documents, so that
        they reach your other devices.
      </PolicyCard>
      <VendorSection />
      <PolicyCard icon={Mic} hue="purple" title="Voice">
        Dictation and read aloud use your phone’s speech services, which may send audio or text to
        Apple or Google. Our server never receives audio.
      </PolicyCard>
      <PolicyCard icon={Bug} hue="orange" title="Crash reports">
        A report holds the app and system versions, the time, and where in the code the error
        happened. It has none of your text and nothing that identifies you. You can turn reports off
        in Account.
      </PolicyCard>
      <PolicyCard icon={Megaphone} hue="teal" title="Ads">
        The free plan shows ads for Tutti Premium. No ad network receives anything.
      </PolicyCard>
      <PolicyCard icon={Eraser} hue="red" title="Deleting your data">
        Request data deletion erases your history, documents, presets and glossary everywhere.
        Delete account erases the account too. Both start at once, and stored files are gone within
        30 days.
      </PolicyCard>
    </PolicyPage>
  );
}
