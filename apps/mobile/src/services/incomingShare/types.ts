import type { LocalFile } from '../files/types';

export type SharedContent =
  { kind: 'text'; text: string } | { kind: 'file'; file: LocalFile } | { kind: 'unreadable' };

export interface IncomingShare {
  /**
   * Delivers each share once, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (content: SharedContent) => void): () => void;
}
