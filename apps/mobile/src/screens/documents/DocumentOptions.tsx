import type { DocumentJob } from '../../api/types';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { TONE_LABELS } from '../options/toneLabels';

/** The tone and context that the job was sent with. Renders nothing when neither was set. */
export function DocumentOptions({ document: { tone, context } }: { document: DocumentJob }) {
  if (tone === 'automatic' && context === '') return null;
  return (
    <ListSection title="Options">
      <ListRow title="Tone" value={TONE_LABELS[tone]} />
      {context !== '' && <ListRow title="Context" subtitle={context} />}
    </ListSection>
  );
}
