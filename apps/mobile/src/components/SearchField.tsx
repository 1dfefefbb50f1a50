import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';

import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField({ placeholder, value, onChangeText }: SearchFieldProps) {
  return (
    <TextField
      role="searchbox"
      label={placeholder}
      isLabelHidden
      icon={Search}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value !== '' && (
          <IconButton
            icon={CircleX}
            size={18}
            label="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
