/** What a user can do. Each action only starts its I/O; the scheduler's steps complete it. */
import { noop } from 'es-toolkit';
import { callServer } from '../../../../src/api/callables';
import { paymentsIn, ticketsIn } from '../../../../src/domain/lists';
import { workKey } from '../../../../src/domain/work';
import { draftKey } from '../../../../src/offline/drafts';
import { listQuery, rowQuery } from '../../../../src/offline/queries';
import {
  getPrivateMarker,
  getSessionId,
  USER_IDS,
} from '../simulation/fakeServer';
import type { Simulation } from '../simulation/simulation';
import { buildFeedbackWork, buildRegisterWork } from '../simulation/work';
import type { Change, Model, Save } from './model';
import { encodeMarks, getWorkSaveId } from './saveIds';

export interface Context {
  simulation: Simulation;
  model: Model;
}

export const recordSave = ({ simulation, model }: Context, userId, work) => {
  const save: Save = {
    id: model.saves.length,
    userId,
    key: workKey(work),
    work,
    createdAt: simulation.clock.getServerTime(),
    isAcknowledged: false,
    deletionCount: 0,
    replacedIds: [],
    validReasons: new Set(),
  };
  model.saves.push(save);
  return save;
};

/** Resolves to whether `deletion` succeeded. While it is pending, `changes` may be missing. */
const trackDeletion = async (changes: Change[], deletion: Promise<void>) => {
  changes.forEach(change => (change.deletionCount += 1));
  try {
    await deletion;
    return true;
  } catch {
    changes.forEach(change => (change.deletionCount -= 1));
    return false;
  }
};

const markDeleted = ({ sentWrites }: Simulation, saves: Save[]) =>
  saves.forEach(save => (save.writeCountAtDeletion ??= sentWrites.length));

const selectSessionId = ({ userId }: Simulation, isOwnSession: boolean) =>
  getSessionId(isOwnSession ? userId : USER_IDS.find(id => id !== userId));

const selectOutboxKey = ({ desk }: Simulation, index: number) => {
  const keys = Object.keys(desk.outbox.entries.getState());
  return keys[index % keys.length];
};

const saveWork = (context: Context, content) => {
  const { desk, userId } = context.simulation;
  const work = { ...content, groupName: getPrivateMarker(userId) };
  const save = recordSave(context, userId, work);
  const replacedEntry = desk.outbox.entries.getState()[save.key];
  const replaced =
    replacedEntry && context.model.saves[getWorkSaveId(replacedEntry)];
  if (replaced?.deletionCount === 0) {
    save.replacedIds = [...replaced.replacedIds, replaced.id];
  }
  desk.outbox.save(work).then(() => (save.isAcknowledged = true), noop);
};

export const saveRegister = (context: Context, { isOwnSession }) => {
  const { simulation, model } = context;
  const sessionId = selectSessionId(simulation, isOwnSession);
  const work = buildRegisterWork(simulation.server, sessionId);
  const marks = encodeMarks(model.saves.length, Object.keys(work.marks));
  saveWork(context, { ...work, marks });
};

export const saveFeedback = (context: Context, { isOwnSession, hasItemId }) => {
  const { simulation, model } = context;
  const work = buildFeedbackWork(
    simulation.server,
    selectSessionId(simulation, isOwnSession),
    String(model.saves.length),
  );
  saveWork(context, { ...work, itemId: hasItemId ? work.itemId : null });
};

export const retryEntry = ({ simulation }: Context, { index }) => {
  const key = selectOutboxKey(simulation, index);
  if (key) {
    simulation.desk.outbox.retry(key).catch(noop);
  }
};

export const discardEntry = async (
  { simulation, model }: Context,
  { index },
) => {
  const { desk, userId } = simulation;
  const key = selectOutboxKey(simulation, index);
  const saves = model.saves.filter(
    save => save.userId === userId && save.key === key,
  );
  if (key && (await trackDeletion(saves, desk.outbox.discard(key)))) {
    markDeleted(simulation, saves);
  }
};

export const editDraft = (
  { simulation, model }: Context,
  { kind, isDiscard },
) => {
  const { desk, userId } = simulation;
  const text = `${getPrivateMarker(userId)} ${model.draftEdits.length}`;
  const draftsByKind = {
    register: { marks: { [text]: 'late' } },
    feedback: { ratings: {}, comment: text },
    reply: { text, operationId: 'operation-1' },
  };
  const edit = {
    userId,
    key: draftKey(kind, 'item-1'),
    draft: isDiscard ? undefined : draftsByKind[kind],
    isAcknowledged: false,
    deletionCount: 0,
  };
  model.draftEdits.push(edit);
  desk.drafts
    .keep(kind, 'item-1', edit.draft ?? null)
    .then(() => (edit.isAcknowledged = true), noop);
};

export const loadTickets = ({ simulation: { desk } }: Context) => {
  const selection = ticketsIn(desk.access.getState(), 'open');
  desk.client.infiniteQuery(listQuery(selection)).catch(noop);
};

export const loadMoney = ({ simulation: { desk } }: Context) => {
  const { client, access } = desk;
  void Promise.allSettled([
    client.infiniteQuery(listQuery(paymentsIn(access.getState(), 'pending'))),
    client.query(rowQuery('paymentItems', 'payment-1')),
    client.query({
      queryKey: ['balances', 'row', 'student-1'],
      queryFn: () => callServer('getBalance', { studentId: 'student-1' }),
    }),
  ]);
};

export const foregroundApp = ({ simulation: { desk } }: Context) => {
  void desk.recheckAccess();
  void desk.outbox.flush();
};

export const signOut = async ({ simulation, model }: Context) => {
  const { account, userId } = simulation;
  const saves = model.saves.filter(save => save.userId === userId);
  const edits = model.draftEdits.filter(edit => edit.userId === userId);
  model.isSigningOut = true;
  if (await trackDeletion([...saves, ...edits], account.signOut())) {
    markDeleted(simulation, saves);
    model.signedOutUserIds.add(userId);
  }
  model.isSigningOut = false;
};

export const signIn = async ({ simulation, model }: Context, userId) => {
  model.signingInUserId = userId;
  model.signedOutUserIds.delete(userId);
  await simulation.account.signIn(userId, 'password').catch(noop);
  model.signingInUserId = null;
};
