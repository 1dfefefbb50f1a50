import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';

import type { DocumentJob } from '../../api/types';
import { Banner } from '../../components/Banner';
import { LanguageTile } from '../../components/LanguageTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../utils/formatting';
import { getLanguageName } from '../../utils/languages';
import { formatPageRanges } from './documentLabels';
import { OutputRow } from './OutputRow';

export function DocumentOutputs({ document }: { document: DocumentJob }) {
  const { targetLangs, outputs, pagesWithoutText } = document;
  const summary = `Translated into ${formatCount(targetLangs.length, 'language')}`;
  useAnnouncement(summary);

  return (
    <>
      <Banner hue="green" icon={CircleCheck} message={summary} />
      {pagesWithoutText.length > 0 && (
        <Banner
          icon={ScanLine}
          message={`${formatPageRanges(pagesWithoutText)} had no readable text and stayed as in the original.`}
        />
      )}
      <ListSection title="Translations">
        {targetLangs.map((code) => {
          const output = outputs.find(({ lang }) => lang === code);
          return output ? (
            <OutputRow key={code} document={document} output={output} />
          ) : (
            <ListRow
              key={code}
              title={getLanguageName(code)}
              color="secondaryText"
              leading={<LanguageTile code={code} />}
              value="Deleted"
            />
          );
        })}
      </ListSection>
    </>
  );
}
