import { Keyboard } from 'react-native';

import { useAppNavigation } from '../navigation/useAppNavigation';
import {
  useLanguagePickerStore,
  type MultipleLanguagesRequest,
  type SingleLanguageRequest,
} from '../stores/languagePickerStore';

interface LanguagePicker {
  pickSource: (request: SingleLanguageRequest) => void;
  pickTargets: (request: MultipleLanguagesRequest) => void;
}

/** Opens the Language Picker. A request's `onSelect` is not called when the user cancels. */
export function useLanguagePicker(): LanguagePicker {
  const navigation = useAppNavigation();
  function openPicker(request: SingleLanguageRequest | MultipleLanguagesRequest): void {
    Keyboard.dismiss();
    useLanguagePickerStore.setState({ request });
    navigation.navigate('LanguagePicker');
  }
  return { pickSource: openPicker, pickTargets: openPicker };
}
