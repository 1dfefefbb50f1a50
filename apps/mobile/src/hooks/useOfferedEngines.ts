import { planLimits } from '../api/generated/catalog';
import type { EngineName } from '../api/types';
import { useUsageStore } from '../stores/usageStore';

/** Returns the engines that the server has keys for, or all of them until it has answered. */
export function useOfferedEngines(): EngineName[] {
  return useUsageStore((state) => state.configuredEngines) ?? planLimits.premium.engines;
}
