import BookA from 'lucide-react-native/icons/book-a';

import { ListRow } from '../../components/ListRow';
import { useGlossaryStore } from '../../stores/glossaryStore';
import { formatCount } from '../../utils/formatting';

export function GlossaryLinkRow({ onPress }: { onPress: () => void }) {
  const termCount = useGlossaryStore((state) => state.terms.length);
  const value = termCount > 0 ? formatCount(termCount, 'term') : 'None';
  return <ListRow icon={BookA} title="Glossary" value={value} hasChevron onPress={onPress} />;
}
