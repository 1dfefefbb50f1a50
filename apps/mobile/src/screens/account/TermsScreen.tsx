import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import Languages from 'lucide-react-native/icons/languages';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';

import { PolicyCard } from './PolicyCard';
import { PolicyPage } from './PolicyPage';

export function TermsScreen() {
  return (
    <PolicyPage>
      <PolicyCard icon={Languages} hue="blue" title="Translations can be wrong">
        Machines write them, and neither Tutti nor Google nor any other engine’s maker warrants that
        they are accurate or fit for a purpose. Have a qualified person check anything medical,
        legal or financial.
      </PolicyCard>
      <PolicyCard icon={UserRoundCheck} hue="green" title="Who can use Tutti">
        You must be 18 or older, because the AI service that combines translations requires it.
      </PolicyCard>
      <PolicyCard icon={FileText} hue="purple" title="Your content">
        What you translate stays yours. You let us and the engines process it as described under
        Privacy. Only translate what is lawful and yours to share.
      </PolicyCard>
      <PolicyCard icon={Gauge} hue="orange" title="Limits">
        A text counts once for each language you translate it into. Allowances reset on the first of
        each month (UTC) and don’t carry over. Free use also has a daily limit for each network.
      </PolicyCard>
      <PolicyCard icon={CreditCard} hue="teal" title="Subscriptions">
        Premium is billed by your app store and renews until you cancel it there. Deleting your
        account doesn’t cancel it. When it ends, you return to the free plan and keep your history.
      </PolicyCard>
    </PolicyPage>
  );
}
