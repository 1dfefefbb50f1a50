import { useFocusEffect, useScrollToTop } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import FileUp from 'lucide-react-native/icons/file-up';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useCallback, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Meter } from '../../components/Meter';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useScreenPadding } from '../../components/ScrollScreen';
import { useDocumentStore } from '../../stores/documentStore';
import { useNetworkStore } from '../../stores/networkStore';
import { selectRemainingDocumentCount, useUsageStore } from '../../stores/usageStore';
import { spacing } from '../../theme';
import { formatFileSize } from '../../utils/formatting';
import { DocumentCard, DocumentCardSkeleton } from './DocumentCard';
import { useDocumentAction } from './useDocumentAction';

interface DocumentListProps {
  onUpload: () => void;
}

export function DocumentList({ onUpload }: DocumentListProps) {
  const padding = useScreenPadding();
  const listRef = useRef<FlatList>(null);
  const { documents, hasMore, loadDocuments, loadOlderDocuments } = useDocumentStore();
  const [refreshList, isRefreshing] = useDocumentAction(loadDocuments);
  const [loadOlder, isLoadingOlder] = useDocumentAction(loadOlderDocuments);
  useScrollToTop(listRef);
  useFocusEffect(useCallback(() => void loadDocuments(), [loadDocuments]));

  return (
    <FlatList
      ref={listRef}
      data={documents}
      renderItem={({ item }) => <DocumentCard document={item} />}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      contentContainerStyle={[padding, styles.stack]}
      ListHeaderComponent={<ListHeader />}
      ListEmptyComponent={<ListPlaceholder onUpload={onUpload} />}
      ListFooterComponent={
        hasMore ? (
          <Button
            label="Show older documents"
            variant="plain"
            isLoading={isLoadingOlder}
            onPress={loadOlder}
          />
        ) : null
      }
    />
  );
}

function ListHeader() {
  const { documents, listStatus, loadDocuments } = useDocumentStore();
  const isOffline = useNetworkStore((state) => state.isOffline);
  const limit = useUsageStore((state) => state.limits.documentsPerMonth);
  const remainingCount = useUsageStore(selectRemainingDocumentCount);
  const isUsageKnown = useUsageStore((state) => state.usage !== null);

  return (
    <View style={styles.stack}>
      <OfflineBanner />
      {listStatus === 'failed' && documents.length > 0 && !isOffline && (
        <Banner
          message="This list may be out of date."
          action={{ label: 'Refresh', onPress: loadDocuments }}
        />
      )}
      {isUsageKnown && (
        <Card style={styles.usage}>
          <Meter
            label="This month"
            usedCount={limit - remainingCount}
            limit={limit}
            unit="documents"
          />
        </Card>
      )}
    </View>
  );
}

function ListPlaceholder({ onUpload }: DocumentListProps) {
  const { listStatus, loadDocuments } = useDocumentStore();
  const isOffline = useNetworkStore((state) => state.isOffline);
  const { pagesPerDocument, documentSizeBytes } = useUsageStore((state) => state.limits);

  if (isOffline) {
    return (
      <EmptyState
        icon={WifiOff}
        hue="grey"
        title="Documents need a connection"
        message="They’ll appear when you’re back online."
      />
    );
  }
  if (listStatus === 'loading') {
    return (
      <View accessible role="progressbar" aria-label="Loading documents" style={styles.stack}>
        <DocumentCardSkeleton />
        <DocumentCardSkeleton />
        <DocumentCardSkeleton />
      </View>
    );
  }
  if (listStatus === 'failed') {
    return (
      <EmptyState
        icon={CloudAlert}
        hue="orange"
        title="Couldn’t load your documents"
        message="They’re safe in your account."
        action={{ label: 'Try again', onPress: loadDocuments }}
      />
    );
  }
  return (
    <EmptyState
      icon={FileUp}
      title="No documents yet"
      message={`Upload a PDF or Word file of up to ${pagesPerDocument} pages and ${formatFileSize(documentSizeBytes)}. You get it back in each language, with its layout kept.`}
      action={{ label: 'Choose a file', onPress: onUpload }}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  usage: { paddingTop: spacing.md, paddingBottom: 14 },
});
