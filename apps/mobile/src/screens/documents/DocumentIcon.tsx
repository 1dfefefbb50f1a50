import FileText from 'lucide-react-native/icons/file-text';

import { IconTile } from '../../components/IconTile';
import type { HueName } from '../../theme';
import { getDocumentFormat, type DocumentFormat } from '../../utils/documentFiles';

const FORMAT_HUES: Record<DocumentFormat, HueName> = { pdf: 'red', docx: 'blue' };

interface DocumentIconProps {
  fileName: string;
  mimeType: string;
  size?: number;
}

export function DocumentIcon({ fileName, mimeType, size }: DocumentIconProps) {
  const format = getDocumentFormat(fileName, mimeType);
  return <IconTile icon={FileText} hue={format ? FORMAT_HUES[format] : 'grey'} size={size} />;
}
