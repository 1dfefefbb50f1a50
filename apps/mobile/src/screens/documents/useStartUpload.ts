import { useCallback } from 'react';

import { useLimitHandler } from '../../hooks/useLimitHandler';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useUploadStore } from '../../stores/uploadStore';
import { selectRemainingDocumentCount, useUsageStore } from '../../stores/usageStore';

/** Returns the function that opens the file picker and then the upload step. */
export function useStartUpload(): () => Promise<void> {
  const navigation = useAppNavigation();
  const handleLimit = useLimitHandler();

  return useCallback(async () => {
    if (selectRemainingDocumentCount(useUsageStore.getState()) === 0) {
      handleLimit('documents_per_month');
    } else if (await useUploadStore.getState().pickFile()) {
      navigation.navigate('DocumentUpload');
    }
  }, [handleLimit, navigation]);
}
