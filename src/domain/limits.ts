/**
 * Text is measured as JavaScript's `length` measures it, which is also how the
 * Firestore rules do: an emoji counts as two.
 */
export const LIMITS = {
  comment: 1000,
  reasonMin: 5,
  reason: 500,
  reply: 2000,
  query: 100,
  room: 100,
  operationId: 64,
  pushToken: 4096,
  rosterSize: 400,
  branchesPerUser: 20,
  searchResults: 20,
} as const;
