import { holds, type Permission } from './permissions';
import { DEFAULT_ZONE } from './time';

/** What decides which documents a staff member sees. */
export interface Viewer {
  userId: string;
  permissions: readonly string[];
  branches: readonly { id: string; timeZone: string }[];
}

export const may = (viewer: Viewer, permission: Permission): boolean =>
  holds(viewer.permissions, permission);

/** The same person, looking at one of their branches, or at all if none is named. */
export const atBranch = (viewer: Viewer, branchId?: string | null): Viewer =>
  branchId
    ? {
        ...viewer,
        branches: viewer.branches.filter(({ id }) => id === branchId),
      }
    : viewer;

/** A branch's zone. What belongs to no branch is shown in the viewer's first. */
export const zoneOf = (
  { branches }: Viewer,
  branchId?: string | null,
): string =>
  (branches.find(({ id }) => id === branchId) ?? branches[0])?.timeZone ??
  DEFAULT_ZONE;
