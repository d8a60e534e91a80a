/** What the workbench's page asks of its server, and what it is told. */
import { z } from 'zod';
import { documentId } from '../../src/domain/fields';
import { PERMISSIONS } from '../../src/domain/permissions';
import type { TestLogin } from '../seed/logins';
import { SIGNALS } from '../server/signals';

export const WORK_KINDS = [
  'booking',
  'ticket',
  'message',
  'report',
  'payment',
] as const;
export type WorkKind = (typeof WORK_KINDS)[number];

export const panelOrder = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('add'),
    kind: z.enum(WORK_KINDS),
    branchId: documentId,
  }),
  z.object({
    type: z.enum(['grant', 'revoke']),
    userId: documentId,
    permission: z.enum(PERMISSIONS),
  }),
  z.object({ type: z.literal('reset'), userId: documentId }),
  z.object({
    type: z.literal('signal'),
    port: z.int(),
    signal: z.enum(SIGNALS),
  }),
]);
export type PanelOrder = z.output<typeof panelOrder>;

interface Person extends TestLogin {
  permissions: readonly string[];
}

export interface PanelState {
  staff: Person[];
  branches: { id: string; name: string }[];
  phonePorts: number[];
}
