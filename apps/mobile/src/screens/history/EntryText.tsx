import { Text } from 'react-native';

import type { AppTextProps } from '../../components/AppText';
import { LanguageText } from '../../components/LanguageText';
import { createThemedStyles } from '../../theme';
import { splitAtMatches } from './entryPreview';

interface EntryTextProps extends AppTextProps {
  languageCode: string;
  searchTerms: string[];
  children: string;
}

/** An excerpt with its search matches marked. A list gets more lines than running text. */
export function EntryText({ searchTerms, ...textProps }: EntryTextProps) {
  const styles = useStyles();

  function renderMatches(text: string) {
    return splitAtMatches(text, searchTerms).map((span, index) =>
      span.isMatch ? (
        <Text key={index} testID="search-match" style={styles.match}>
          {span.text}
        </Text>
      ) : (
        span.text
      ),
    );
  }

  return (
    <LanguageText
      numberOfLines={textProps.children.includes('\n') ? 5 : 2}
      renderText={searchTerms.length > 0 ? renderMatches : undefined}
      {...textProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { color: colors.text, backgroundColor: colors.highlight },
}));
