import Star from 'lucide-react-native/icons/star';
import StarOff from 'lucide-react-native/icons/star-off';
import Trash from 'lucide-react-native/icons/trash';

import type { TranslationJob } from '../../api/types';
import { ActionMenu } from '../../components/ActionMenu';
import { deleteEntry, toggleFavourite } from './entryActions';

const MAX_TITLE_LENGTH = 40;

interface EntryMenuProps {
  job: TranslationJob;
  visible: boolean;
  onClose: () => void;
}

function formatTitle(sourceText: string): string {
  const characters = [...sourceText.trim().replace(/\s+/g, ' ')];
  const ellipsis = characters.length > MAX_TITLE_LENGTH ? '…' : '';
  return characters.slice(0, MAX_TITLE_LENGTH).join('') + ellipsis;
}

export function EntryMenu({ job, visible, onClose }: EntryMenuProps) {
  return (
    <ActionMenu
      visible={visible}
      title={formatTitle(job.sourceText)}
      onClose={onClose}
      actionGroups={[
        [
          {
            title: job.favourite ? 'Remove from favourites' : 'Add to favourites',
            icon: job.favourite ? StarOff : Star,
            onPress: () => toggleFavourite(job),
          },
          { title: 'Delete', icon: Trash, color: 'danger', onPress: () => deleteEntry(job) },
        ],
      ]}
    />
  );
}
