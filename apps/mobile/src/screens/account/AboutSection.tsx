import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function AboutSection() {
  const navigation = useAppNavigation();
  return (
    <ListSection title="About">
      <ListRow
        icon={ShieldCheck}
        title="Privacy"
        hasChevron
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        icon={ScrollText}
        title="Terms"
        hasChevron
        onPress={() => navigation.navigate('Terms')}
      />
    </ListSection>
  );
}
