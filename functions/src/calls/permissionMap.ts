import { branchesOf } from './branches';
import { callable } from './callable';

export const getPermissionMap = callable(
  'getPermissionMap',
  async (_, caller) => ({
    ...caller,
    branches: await branchesOf(caller),
    readAt: Date.now(),
  }),
);
