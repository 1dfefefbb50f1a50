import { getLanguageHue } from '../theme';
import { getLanguageName } from '../utils/languages';
import { Chip, type ChipProps } from './Chip';

interface LanguageChipProps extends Omit<ChipProps, 'label' | 'hue'> {
  code: string;
}

export function LanguageChip({ code, ...chipProps }: LanguageChipProps) {
  return <Chip label={getLanguageName(code)} hue={getLanguageHue(code)} hasDot {...chipProps} />;
}
