import { createContext, use, useMemo, type Context } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../access/account';
import type { Desk } from '../access/desk';
import type { Permission } from '../domain/permissions';
import { atBranch, may } from '../domain/viewer';

export const AccountContext = createContext<Account | null>(null);
export const DeskContext = createContext<Desk | null>(null);

const useProvided = <T>(context: Context<T | null>): T => {
  const value = use(context);
  if (!value) {
    throw new Error('Used outside its provider');
  }
  return value;
};

export const useAccount = () => useProvided(AccountContext);

export const useDesk = () => useProvided(DeskContext);

export const useAccess = () => useStore(useDesk().access);

/** The permission gate: what it refuses is not drawn at all. */
export const useMay = (permission: Permission): boolean =>
  useStore(useDesk().access, access => may(access, permission));

/** The user as their lists see them: narrowed to a branch if they have filtered. */
export const useViewer = () => {
  const access = useAccess();
  const branchId = useStore(useDesk().branchFilter);
  return useMemo(() => atBranch(access, branchId), [access, branchId]);
};

export const useBranchNames = () => {
  const { branches } = useAccess();
  const inView = useViewer().branches;
  const nameOf = (id: string) =>
    branches.find(branch => branch.id === id)?.name;
  return {
    nameOf,
    /** A row names its branch only to someone who has several. */
    onRow: (id: string) => branches.length > 1 && nameOf(id),
    inView: inView.map(({ id }) => nameOf(id)).join(', '),
  };
};
