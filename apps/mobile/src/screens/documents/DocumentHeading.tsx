import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';
import { DocumentIcon } from './DocumentIcon';
import { addBreakOpportunities } from './documentLabels';

interface DocumentHeadingProps {
  fileName: string;
  mimeType: string;
  details: string;
}

export function DocumentHeading({ fileName, mimeType, details }: DocumentHeadingProps) {
  return (
    <View style={styles.heading}>
      <DocumentIcon fileName={fileName} mimeType={mimeType} size={72} />
      <AppText role="heading" variant="title" isCentered style={styles.name}>
        {addBreakOpportunities(fileName)}
      </AppText>
      <AppText color="secondaryText" isCentered>
        {details}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, padding: spacing.sm, paddingTop: spacing.md },
  name: { maxWidth: '100%', marginTop: 10 },
});
