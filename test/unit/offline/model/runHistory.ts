import { startSimulation } from '../simulation/simulation';
import assert from 'node:assert';
import { MINUTE, SECOND } from '../../../../src/domain/time';
import { flushPromises } from '../../support/flushPromises';
import { USER_IDS } from '../simulation/fakeServer';
import * as environmentActions from './environmentActions';
import { INVARIANTS, listVisibleEntries } from './invariants';
import { createModel } from './model';
import { getValidReasons } from './refusalReasons';
import { getWorkSaveId } from './saveIds';
import * as userActions from './userActions';

type Context = userActions.Context;

/** Keeps two actions from having the same timestamp. */
const ACTION_DURATION_MS = 101;
const RECOVERY_TIMEOUT_MS = 12 * MINUTE;
const RECOVERY_INTERVAL_MS = 30 * SECOND;

const updateModel = ({ simulation, model }: Context) => {
  const { getAuthUserId } = simulation.auth;
  if (getAuthUserId && getAuthUserId === model.signingInUserId) {
    model.authenticatedUserId = getAuthUserId;
  }
  for (const entry of listVisibleEntries(simulation)) {
    const save = model.saves[getWorkSaveId(entry)];
    for (const reason of getValidReasons(simulation.server, save)) {
      save.validReasons.add(reason);
    }
  }
};

const checkInvariants = (context: Context) => {
  updateModel(context);
  INVARIANTS.forEach(assertInvariant => assertInvariant(context));
};

const runCommand = async (context: Context, command) => {
  const { simulation, model } = context;
  const { action, outcomes, nextUserId } = command;
  const { started, desk } = simulation.account.state.getState();
  if (started && !desk && !model.signingInUserId) {
    void userActions.signIn(context, nextUserId);
    await flushPromises();
  }
  if (action.name in environmentActions) {
    environmentActions[action.name](context, action);
  } else if (desk && !model.isSigningOut) {
    userActions[action.name](context, action);
  }
  await flushPromises();
  jest.advanceTimersByTime(ACTION_DURATION_MS);
  await flushPromises();
  checkInvariants(context);
  for (const outcome of outcomes) {
    await simulation.scheduler.runStep(outcome);
  }
};

/** Feedback may wait indefinitely while the server has opened no item for its author. */
const listDeliverableEntries = ({ simulation }: Context) =>
  listVisibleEntries(simulation).filter(
    ({ kind, sessionId, delivery }) =>
      delivery.state === 'waiting' &&
      (kind === 'register' ||
        simulation.server.records[sessionId].feedback?.mentorId ===
          simulation.userId),
  );

/** With no further faults or user actions, every entry becomes sent or refused. */
const assertOutboxDrains = async (context: Context) => {
  const { simulation } = context;
  const deadline = simulation.clock.getServerTime() + RECOVERY_TIMEOUT_MS;
  do {
    assert(
      simulation.clock.getServerTime() < deadline,
      `Saves [${listDeliverableEntries(context).map(getWorkSaveId)}] are still waiting`,
    );
    await simulation.runFor(RECOVERY_INTERVAL_MS, RECOVERY_INTERVAL_MS);
  } while (listDeliverableEntries(context).length > 0);
};

/** Ends all faults, then has each user return to deliver the work kept for them. */
const recoverFromFaults = async (context: Context) => {
  const { simulation } = context;
  simulation.scheduler.resumeAllHungOperations();
  await assertOutboxDrains(context);
  for (const userId of USER_IDS) {
    simulation.server.users[userId].isStaff = true;
    simulation.auth.signOut();
    await simulation.scheduler.runUntilIdle();
    await simulation.complete(userActions.signIn(context, userId));
    assert(simulation.userId === userId, `${userId} cannot sign in again`);
    await assertOutboxDrains(context);
  }
};

export const runHistory = async commands => {
  const [firstUserId] = USER_IDS;
  const simulation = await startSimulation(firstUserId);
  const context = { simulation, model: createModel(firstUserId) };
  simulation.scheduler.afterStep = () => checkInvariants(context);
  for (const command of commands) {
    await runCommand(context, command);
  }
  await recoverFromFaults(context);
};
