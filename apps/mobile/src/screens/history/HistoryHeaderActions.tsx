import Layers from 'lucide-react-native/icons/layers';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { Confirmation } from '../../components/Confirmation';
import { HeaderButton } from '../../components/HeaderButton';
import { Spinner } from '../../components/Spinner';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { exportHistory } from '../../stores/historyExport';
import { useHistoryStore } from '../../stores/historyStore';
import { useSessionStore } from '../../stores/sessionStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { MIN_TOUCH_SIZE } from '../../theme';
import type { CsvFormat } from '../../utils/historyCsv';
import type { HistorySummary } from './useHistorySummary';

const EXPORT_FORMATS = [
  {
    csvFormat: 'spreadsheet',
    icon: Table,
    title: 'Spreadsheet',
    subtitle: 'A CSV file for Excel or Sheets',
  },
  {
    csvFormat: 'anki',
    icon: Layers,
    title: 'Flashcards',
    subtitle: 'A CSV file for Anki',
  },
] as const;

interface HistoryHeaderActionsProps {
  summary: HistorySummary;
  favouritesOnly: boolean;
}

function HeaderSpinner({ label }: { label: string }) {
  return (
    <View style={{ width: MIN_TOUCH_SIZE }}>
      <Spinner label={label} />
    </View>
  );
}

/** Puts Export and Clear all in the header, and renders their sheets. */
export function HistoryHeaderActions({ summary, favouritesOnly }: HistoryHeaderActionsProps) {
  const navigation = useAppNavigation();
  const hasAccount = useSessionStore((state) => Boolean(state.user ?? state.expiredUser));
  const [openSheet, setOpenSheet] = useState<'export' | 'clear' | null>(null);
  const [isExporting, setIsExporting] = useState(false);
  const [isClearing, setIsClearing] = useState(false);
  const { hasEntries, hasFavourites } = summary;
  const canExport = favouritesOnly ? hasFavourites : hasEntries;

  useLayoutEffect(() => {
    const renderExportButton = () =>
      isExporting ? (
        <HeaderSpinner label="Exporting" />
      ) : (
        <HeaderButton
          label="Export"
          icon={Share}
          isIconOnly
          onPress={() => setOpenSheet('export')}
        />
      );
    const renderClearButton = () =>
      isClearing ? (
        <HeaderSpinner label="Clearing history" />
      ) : (
        <HeaderButton label="Clear all" onPress={() => setOpenSheet('clear')} />
      );
    navigation.setOptions({
      headerLeft: canExport ? renderExportButton : undefined,
      headerRight: hasEntries ? renderClearButton : undefined,
    });
  }, [navigation, canExport, hasEntries, isExporting, isClearing]);

  function clearHistory(options: { keepFavourites: boolean }): void {
    setIsClearing(true);
    useHistoryStore
      .getState()
      .clearHistory(options)
      .then(() => showToast('History cleared', { kind: 'success' }), showErrorToast)
      .finally(() => setIsClearing(false));
  }

  function shareExport(csvFormat: CsvFormat): void {
    setIsExporting(true);
    exportHistory({ csvFormat, favouritesOnly })
      .catch(() =>
        showToast('Couldn’t export. Check your phone’s storage and try again.', { kind: 'error' }),
      )
      .finally(() => setIsExporting(false));
  }

  return (
    <>
      <ActionMenu
        visible={openSheet === 'export'}
        title={favouritesOnly ? 'Export favourites' : 'Export history'}
        onClose={() => setOpenSheet(null)}
        actionGroups={[
          EXPORT_FORMATS.map(({ csvFormat, ...row }) => ({
            ...row,
            onPress: () => shareExport(csvFormat),
          })),
        ]}
      />
      <Confirmation
        visible={openSheet === 'clear'}
        title="Clear all history?"
        message={`This deletes your translations${hasFavourites ? ' and favourites' : ''} from ${hasAccount ? 'all your devices' : 'this phone'}. It can’t be undone.`}
        confirmLabel="Clear history"
        isDestructive
        alternative={
          hasFavourites
            ? {
                label: 'Clear, but keep favourites',
                onPress: () => clearHistory({ keepFavourites: true }),
              }
            : undefined
        }
        onClose={() => setOpenSheet(null)}
        onConfirm={() => clearHistory({ keepFavourites: false })}
      />
    </>
  );
}
