import Languages from 'lucide-react-native/icons/languages';
import Lock from 'lucide-react-native/icons/lock';

import { IconTile } from '../../components/IconTile';

export function RuleTile({ isKeptAsIs }: { isKeptAsIs: boolean }) {
  return (
    <IconTile icon={isKeptAsIs ? Lock : Languages} hue={isKeptAsIs ? 'purple' : 'blue'} size={36} />
  );
}
