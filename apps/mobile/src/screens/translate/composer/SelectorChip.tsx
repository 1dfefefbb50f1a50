import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useWindowDimensions } from 'react-native';

import { Chip, type ChipProps } from '../../../components/Chip';

const MIN_WINDOW_WIDTH_FOR_CHEVRON = 360;

/** A chip that opens a list of choices. */
export function SelectorChip(props: ChipProps) {
  const { width } = useWindowDimensions();
  return (
    <Chip
      {...props}
      trailingIcon={width < MIN_WINDOW_WIDTH_FOR_CHEVRON ? undefined : ChevronDown}
    />
  );
}
