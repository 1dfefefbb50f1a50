import Clock from 'lucide-react-native/icons/clock';

import type { DocumentJob } from '../../api/types';
import { LanguageTile } from '../../components/LanguageTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Spinner } from '../../components/Spinner';
import { iconSize, useTheme } from '../../theme';
import { getLanguageName } from '../../utils/languages';
import { ProgressCard } from './ProgressCard';

export function DocumentProgress({ document }: { document: DocumentJob }) {
  const { colors } = useTheme();
  const isProcessing = document.status === 'processing';

  return (
    <>
      <ProgressCard
        label="Translation progress"
        percent={document.progress}
        headline={isProcessing ? undefined : 'Queued'}
        caption={`${isProcessing ? 'Translating' : 'Starting soon'}. You can leave this screen.`}
      />
      <ListSection title="Translations">
        {document.targetLangs.map((code) => (
          <ListRow
            key={code}
            title={getLanguageName(code)}
            leading={<LanguageTile code={code} />}
            trailing={
              isProcessing ? <Spinner /> : <Clock size={iconSize.row} color={colors.outline} />
            }
          />
        ))}
      </ListSection>
    </>
  );
}
