import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { languages } from '../../api/generated/catalog';
import { SectionTitle } from '../../components/ListSection';
import { NoMatches } from '../../components/NoMatches';
import { useSettingsStore } from '../../stores/settingsStore';
import { radius, spacing, useContainerColor } from '../../theme';
import { AUTO_DETECT, searchLanguages } from '../../utils/languages';
import { LanguageRow } from './LanguageRow';

interface LanguageListProps {
  query: string;
  selectedCodes: readonly string[];
  onPressLanguage: (code: string) => void;
  isMultiSelect?: boolean;
  offersDetection?: boolean;
  isLanguageOffered?: (code: string) => boolean;
  /** Shown above the languages while `query` is empty. */
  header?: ReactElement;
  contentContainerStyle?: StyleProp<ViewStyle>;
}

const ALL_CODES = languages.map(({ code }) => code);

function buildSection(title: string, codes: readonly string[]) {
  return codes.map((code, index) => ({
    key: `${title}:${code}`,
    title,
    code,
    isFirst: index === 0,
    isLast: index === codes.length - 1,
  }));
}

export function LanguageList({
  query,
  selectedCodes,
  onPressLanguage,
  isMultiSelect = false,
  offersDetection = false,
  isLanguageOffered = () => true,
  header,
  contentContainerStyle,
}: LanguageListProps) {
  const backgroundColor = useContainerColor();
  // Fixed while the list is open, so that no row moves under the user's finger.
  const [recentCodes] = useState(() =>
    [...new Set([...selectedCodes, ...useSettingsStore.getState().recentLanguageCodes])].filter(
      (code) => code !== AUTO_DETECT,
    ),
  );
  const isSearching = query.trim() !== '';
  const sections = isSearching
    ? [{ title: '', codes: searchLanguages(query).map(({ code }) => code) }]
    : [
        { title: '', codes: offersDetection ? [AUTO_DETECT] : [] },
        { title: 'Recent', codes: recentCodes },
        { title: 'All languages', codes: ALL_CODES },
      ];
  const items = sections.flatMap(({ title, codes }) =>
    buildSection(title, codes.filter(isLanguageOffered)),
  );

  return (
    <FlatList
      // A new query starts at the top of its results.
      key={query}
      data={items}
      initialNumToRender={14}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={contentContainerStyle}
      ListHeaderComponent={isSearching ? null : header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <NoMatches
          title="No language found"
          message="Try its English name, its own name or its code."
        />
      }
      renderItem={({ item: { title, code, isFirst, isLast } }) => (
        <>
          {isFirst && title !== '' && <SectionTitle>{title}</SectionTitle>}
          <View
            style={[{ backgroundColor }, isFirst && styles.firstCell, isLast && styles.lastCell]}
          >
            <View style={isFirst && styles.withoutSeparator}>
              <LanguageRow
                code={code}
                isSelected={selectedCodes.includes(code)}
                isMultiSelect={isMultiSelect}
                onPress={onPressLanguage}
              />
            </View>
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: 6 },
  firstCell: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    overflow: 'hidden',
  },
  lastCell: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    overflow: 'hidden',
    marginBottom: spacing.md,
  },
  withoutSeparator: { marginTop: -StyleSheet.hairlineWidth },
});
