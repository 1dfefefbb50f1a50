import { useLanguagePickerStore } from '../../stores/languagePickerStore';
import { SourcePicker } from './SourcePicker';
import { TargetPicker } from './TargetPicker';

export function LanguagePickerScreen() {
  const request = useLanguagePickerStore((state) => state.request);
  if (!request) return null;
  return 'selectedCodes' in request ? <TargetPicker {...request} /> : <SourcePicker {...request} />;
}
