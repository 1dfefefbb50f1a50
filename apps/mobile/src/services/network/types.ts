export interface NetworkService {
  /**
   * Calls `listener` with the current connectivity and after each change. Any probe that the
   * platform needs goes to `healthUrl`. Returns the cleanup.
   */
  watchConnectivity(healthUrl: string, listener: (isConnected: boolean) => void): () => void;
}
