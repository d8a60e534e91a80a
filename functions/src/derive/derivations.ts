import { branches } from './collections/branches';
import { feedback } from './collections/feedback';
import { groups } from './collections/groups';
import { lessons } from './collections/lessons';
import {
  bookings,
  moderationItems,
  paymentItems,
} from './collections/queueItems';
import { rosters } from './collections/rosters';
import { sessions } from './collections/sessions';
import { students } from './collections/students';
import { tickets } from './collections/tickets';
import type { Derivation } from './derivation';

/** In working order: sessions and feedback read rosters. */
export const DERIVED_COLLECTIONS = [
  'rosters',
  'branches',
  'students',
  'groups',
  'sessions',
  'lessons',
  'feedback',
  'bookings',
  'moderationItems',
  'tickets',
  'paymentItems',
] as const;
export type DerivedCollection = (typeof DERIVED_COLLECTIONS)[number];

export const DERIVATIONS: Record<DerivedCollection, Derivation> = {
  rosters,
  branches,
  students,
  groups,
  sessions,
  lessons,
  feedback,
  bookings,
  moderationItems,
  tickets,
  paymentItems,
};
