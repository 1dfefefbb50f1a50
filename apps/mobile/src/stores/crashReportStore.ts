import { Platform } from 'react-native';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { crashApi } from '../api/crash';
import { hasErrorCode } from '../api/errors';
import { inputLimits } from '../api/generated/catalog';
import type { CrashReportRequest } from '../api/types';
import { APP_VERSION } from '../utils/appVersion';
import { formatAnonymousStack } from '../utils/stackTrace';
import { createPersistOptions } from './persistence';

const MAX_PENDING_REPORT_COUNT = 5;

interface CrashReportState {
  isEnabled: boolean;
  /** True from a change on this device until an account has stored it. */
  hasUnsavedChoice: boolean;
  pendingReports: CrashReportRequest[];
  applyAccountChoice: (isEnabled: boolean) => void;
}

export const useCrashReportStore = create<CrashReportState>()(
  persist(
    (set, get) => ({
      isEnabled: true,
      hasUnsavedChoice: false,
      pendingReports: [],

      applyAccountChoice(isEnabled) {
        const pendingReports = isEnabled ? get().pendingReports : [];
        set({ isEnabled, hasUnsavedChoice: false, pendingReports });
      },
    }),
    createPersistOptions('crashReports'),
  ),
);

/** Resolves once the report is stored. Returns null when reports are turned off. */
async function storeReport(error: unknown): Promise<CrashReportRequest | null> {
  // A crash during start-up can precede the store's hydration.
  if (!useCrashReportStore.persist.hasHydrated()) await useCrashReportStore.persist.rehydrate();
  const { isEnabled, pendingReports } = useCrashReportStore.getState();
  if (!isEnabled) return null;
  const report: CrashReportRequest = {
    appVersion: APP_VERSION,
    os: `${Platform.OS} ${Platform.Version}`,
    stack: formatAnonymousStack(error).slice(0, inputLimits.maxCrashStackLength),
    occurredAt: new Date().toISOString(),
  };
  await useCrashReportStore.setState({
    pendingReports: [...pendingReports, report].slice(-MAX_PENDING_REPORT_COUNT),
  });
  return report;
}

/** A report that could not be delivered stays pending, unless the server refused its content. */
async function sendReport(report: CrashReportRequest): Promise<void> {
  try {
    await crashApi.sendReport(report);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_request', 'request_too_large')) return;
  }
  useCrashReportStore.setState(({ pendingReports }) => ({
    pendingReports: pendingReports.filter((pendingReport) => pendingReport !== report),
  }));
}

export async function sendPendingReports(): Promise<void> {
  await Promise.all(useCrashReportStore.getState().pendingReports.map(sendReport));
}

/** Stores the report and starts sending it. Never rejects, since its callers handle a crash. */
export async function reportCrash(error: unknown): Promise<void> {
  const report = await storeReport(error).catch(() => null);
  if (report) void sendReport(report);
}

/** Returns the function that restores the previous handler. */
export function installGlobalErrorHandler(): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The previous handler ends the process on a fatal error, so that report is only stored.
    const handling = isFatal ? storeReport(error) : reportCrash(error);
    const callPreviousHandler = () => previousHandler(error, isFatal);
    handling.then(callPreviousHandler, callPreviousHandler);
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
