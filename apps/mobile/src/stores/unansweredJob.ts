/**
 * Keeps a job without a response across a restart. The server may have billed it, and only a
 * resend with the same id is free.
 */

import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '../api/errors';
import { useTranslationStore, type OpenJob } from './translationStore';

const STORAGE_KEY = 'tutti.unansweredJob';

type UnansweredJob = Pick<OpenJob, 'job' | 'sentGlossary'>;

function selectUnansweredJobId({ job, requestError }: OpenJob): string | null {
  const wasRefused = requestError instanceof ApiError && requestError.isRefusal;
  return job?.status === 'pending' && !wasRefused ? job.id : null;
}

/** Shows the job as interrupted. Only the user resends it. */
export async function restoreUnansweredJob(): Promise<void> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (!json) return;
  const unansweredJob = JSON.parse(json) as UnansweredJob;
  useTranslationStore.setState({ ...unansweredJob, requestError: new ApiError('cancelled') });
}

export function trackUnansweredJob(): () => void {
  return useTranslationStore.subscribe((state, previous) => {
    const jobId = selectUnansweredJobId(state);
    if (jobId === selectUnansweredJobId(previous)) return;
    const unansweredJob: UnansweredJob = { job: state.job, sentGlossary: state.sentGlossary };
    if (jobId) void AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(unansweredJob));
    else void AsyncStorage.removeItem(STORAGE_KEY);
  });
}
