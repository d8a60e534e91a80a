import type { Failure } from '../domain/failure';

/** From best to worst. */
export const FRESHNESS = ['fresh', 'refreshing', 'failed', 'offline'] as const;
export type Freshness = (typeof FRESHNESS)[number];

/** How far what is on screen can be trusted. Hooks work it out, components show it. */
export interface LoadState {
  freshness: Freshness;
  /** When the server gave it; null if it never has. */
  savedAt: number | null;
  /** The same, in words. */
  time: string;
  /** Older than five minutes, or never loaded. */
  stale: boolean;
  failure: Failure | null;
  refresh: () => Promise<unknown>;
}
