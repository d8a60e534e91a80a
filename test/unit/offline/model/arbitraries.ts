import fc from 'fast-check';
import { DAY, HOUR, MINUTE, SECOND } from '../../../../src/domain/time';
import { START_TIME } from '../../support/builders';
import { getSessionId, USER_IDS } from '../simulation/fakeServer';
import { ID_DIGIT_COUNT } from './saveIds';

const chooseWeighted = (...choices: [weight: number, value: unknown][]) =>
  fc.constantFrom(
    ...choices.flatMap(([weight, value]) => Array(weight).fill(value)),
  );

/** `name` is an export of userActions.ts or environmentActions.ts. */
const defineAction = (weight: number, name: string, parameters = {}) => ({
  weight,
  arbitrary: fc.record(
    { name: fc.constant(name), ...parameters },
    { noNullPrototype: true },
  ),
});

const userId = fc.constantFrom(...USER_IDS);
const sessionId = userId.map(getSessionId);
const index = fc.nat(3);
const isOwnSession = chooseWeighted([5, true], [1, false]);

const action = fc.oneof(
  defineAction(30, 'saveRegister', { isOwnSession }),
  defineAction(16, 'saveFeedback', { isOwnSession, hasItemId: fc.boolean() }),
  defineAction(5, 'retryEntry', { index }),
  defineAction(4, 'discardEntry', { index }),
  defineAction(10, 'editDraft', {
    kind: fc.constantFrom('register', 'feedback', 'reply'),
    isDiscard: chooseWeighted([3, false], [1, true]),
  }),
  defineAction(6, 'loadTickets'),
  defineAction(3, 'loadMoney'),
  defineAction(8, 'foregroundApp'),
  defineAction(5, 'signOut'),

  defineAction(8, 'killApp'),
  defineAction(24, 'advanceTime', {
    durationMs: fc.constantFrom(SECOND, 9 * SECOND, 31 * SECOND, 2 * MINUTE),
  }),
  defineAction(3, 'shiftDeviceTime', {
    shiftMs: fc.constantFrom(90 * SECOND, 3 * MINUTE, HOUR, -HOUR, -DAY),
  }),
  defineAction(16, 'resumeRequest', { index }),
  defineAction(4, 'revokeToken'),
  defineAction(2, 'toggleUserFlag', {
    userId,
    flag: fc.constantFrom('isStaff', 'worksAtBranch'),
  }),
  defineAction(3, 'togglePermission', {
    userId,
    permission: fc.constantFrom('attendance.mark', 'feedback.write'),
  }),
  defineAction(3, 'revokeTicketAccess', { userId }),
  defineAction(24, 'toggleStudent', {
    sessionId,
    studentIndex: fc.constantFrom(ID_DIGIT_COUNT, ID_DIGIT_COUNT + 1),
  }),
  defineAction(2, 'replaceRoster', { sessionId }),
  defineAction(5, 'editSession', {
    sessionId,
    fields: fc.constantFrom(
      { startsAt: START_TIME + HOUR },
      { startsAt: START_TIME + DAY },
      { status: 'cancelled' },
      ...USER_IDS.map(mentorId => ({ mentorId })),
    ),
  }),
  defineAction(1, 'deleteSession', { sessionId }),
  defineAction(5, 'openFeedback', { sessionId }),
  defineAction(6, 'saveRegisterOnOtherDevice', { userId, sessionId }),
  defineAction(1, 'saveFeedbackOnOtherDevice', { userId, sessionId }),
);

const outcome = chooseWeighted(
  [22, 'succeed'],
  [1, 'fail'],
  [2, 'hang'],
  [1, 'reorder'],
);

/**
 * An action, then the outcomes of the I/O steps that run before the next action.
 * If the sign-in screen is showing, `nextUserId` signs in first.
 */
const command = fc.record(
  {
    action,
    outcomes: fc.array(outcome, { maxLength: 16, size: 'max' }),
    nextUserId: userId,
  },
  { noNullPrototype: true },
);

export const history = fc.array(command, { maxLength: 60, size: 'max' });
