/** What can lie between a phone and the server. */
export const SIGNALS = [
  'good',
  /** A 400 ms round trip, and 400 kbit/s each way for all requests together. */
  'weak',
  /** Connections fail at once. */
  'dead',
  /** Requests go out and nothing ever comes back. */
  'silent',
  /** Every answer is an HTTP 500 or 503. */
  'erroring',
  /** Every answer is a Wi-Fi login page. */
  'portal',
  /** Requests land, and their answers do not. */
  'answers-lost',
] as const;
export type Signal = (typeof SIGNALS)[number];
