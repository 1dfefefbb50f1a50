import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { Chip, type ChipProps } from '../../../components/Chip';
import { useIsNarrowLayout } from '../../../hooks/useIsNarrowLayout';

/** A chip that opens a list of choices. */
export function SelectorChip(props: ChipProps) {
  const isNarrowLayout = useIsNarrowLayout();
  return <Chip {...props} trailingIcon={isNarrowLayout ? undefined : ChevronDown} />;
}
