import { startSimulation, type Simulation } from './simulation/simulation';
import { without } from 'es-toolkit';
import { DAY, HOUR, MINUTE, SECOND } from '../../../src/domain/time';
import { WRITE_TIMEOUT_MS } from './simulation/fakeApi';
import { getSessionId } from './simulation/fakeServer';
import { buildFeedbackWork, buildRegisterWork } from './simulation/work';

const SESSION_ID = getSessionId('aziza');

let simulation: Simulation;
let scheduler: Simulation['scheduler'];
let server: Simulation['server'];

beforeEach(async () => {
  simulation = await startSimulation('aziza');
  ({ scheduler, server } = simulation);
});

const getServerDocument = () => server.records[SESSION_ID];
const getDelivery = kind =>
  simulation.desk.outbox.entries.getState()[`${kind}/${SESSION_ID}`].delivery;
const startRegisterSave = (mark = 'present') => {
  void simulation.desk.outbox.save(buildRegisterWork(server, SESSION_ID, mark));
};
const startFeedbackSave = () => {
  server.openFeedback(SESSION_ID);
  void simulation.desk.outbox.save(buildFeedbackWork(server, SESSION_ID));
};
const removeStudent = studentId => {
  getServerDocument().studentIds = without(
    getServerDocument().studentIds,
    studentId,
  );
};
/** Runs through a denied first write, and stops before the given phase of the second. */
const runUntilResend = async (writeName, phase) => {
  await scheduler.runUntil('getPermissionMap', 'request');
  await scheduler.runUntil(writeName, phase);
};

describe('network faults', () => {
  test('a register saved offline survives a kill and is applied once', async () => {
    startRegisterSave();
    await scheduler.runUntil('writeRegister', 'request');
    await scheduler.runStep('fail');
    simulation.restartApp();
    await scheduler.runUntilIdle();

    expect(getDelivery('register').state).toBe('sent');
    expect(server.appliedWrites).toHaveLength(1);
  });

  test('feedback whose response is lost is applied once', async () => {
    startFeedbackSave();
    await scheduler.runUntil('writeFeedback', 'response');
    await scheduler.runStep('fail');
    await simulation.runFor(SECOND);

    expect(getDelivery('feedback').state).toBe('sent');
    expect(server.appliedWrites).toHaveLength(1);
  });
});

describe('roster changes', () => {
  test('an omitted mark is reported even if its student rejoins before a retry', async () => {
    startRegisterSave();
    removeStudent('student-6');
    await runUntilResend('writeRegister', 'response');
    await scheduler.runStep('fail');
    getServerDocument().studentIds.push('student-6');
    await simulation.runFor(SECOND);

    expect(getDelivery('register').left).toEqual(['student-6']);
  });

  test('a stored rating is not reported as omitted when its student leaves', async () => {
    startFeedbackSave();
    await scheduler.runUntil('writeFeedback', 'response');
    removeStudent('student-6');
    server.runTriggers();
    await scheduler.runUntilIdle();

    expect(getDelivery('feedback').left).toEqual([]);
  });

  test('a correction keeps the existing mark of a student who left', async () => {
    startRegisterSave();
    await scheduler.runUntilIdle();
    getServerDocument().studentIds.push('student-7');
    startRegisterSave('late');
    removeStudent('student-6');
    removeStudent('student-7');
    await scheduler.runUntilIdle();

    expect(getServerDocument().register.marks['student-6']).toBe('late');
  });

  test('a second roster change during the resend is retried', async () => {
    startRegisterSave();
    removeStudent('student-6');
    await runUntilResend('writeRegister', 'request');
    removeStudent('student-5');
    await simulation.runFor(SECOND);

    expect(getDelivery('register').left).toEqual(['student-5', 'student-6']);
  });

  test('feedback waits for its item to catch up with the roster', async () => {
    startFeedbackSave();
    removeStudent('student-6');
    await simulation.runFor(SECOND);

    expect(getDelivery('feedback').left).toEqual(['student-6']);
  });

  test('partly stored feedback is recognized after another roster change', async () => {
    startFeedbackSave();
    removeStudent('student-6');
    server.runTriggers();
    await runUntilResend('writeFeedback', 'response');
    await scheduler.runStep('fail');
    removeStudent('student-5');
    await simulation.runFor(SECOND);

    expect(getDelivery('feedback').left).toEqual(['student-6']);
  });
});

describe('refusals', () => {
  test.each([
    ['register', 'writeRegister', startRegisterSave],
    ['feedback', 'writeFeedback', startFeedbackSave],
  ])(
    'an accepted %s write is sent even if access ends right after it',
    async (kind, writeName, startSave) => {
      startSave();
      await scheduler.runUntil(writeName, 'response');
      server.users.aziza.worksAtBranch = false;
      await scheduler.runUntilIdle();

      expect(getDelivery(kind).state).toBe('sent');
    },
  );

  test('a permission revoked during the resend is reported as access-changed', async () => {
    startRegisterSave();
    removeStudent('student-6');
    await scheduler.runUntil('loadRow:sessions', 'response');
    await scheduler.runStep('hang');
    server.users.aziza.permissions = ['session.read'];
    await simulation.complete(simulation.desk.recheckAccess());
    scheduler.resumeHungOperation();
    await simulation.runFor(SECOND);

    expect(getDelivery('register').reason).toBe('access-changed');
  });

  test('a denial that persists with no visible cause becomes a refusal', async () => {
    server.openFeedback(SESSION_ID);
    const work = buildFeedbackWork(server, SESSION_ID, 'x'.repeat(1001));
    void simulation.desk.outbox.save(work);
    await simulation.runFor(MINUTE);

    expect(getDelivery('feedback').reason).toBe('denied');
  });

  test("another phone's save with the same timestamp is not taken for this one", async () => {
    const otherWork = buildRegisterWork(server, SESSION_ID, 'absent');
    getServerDocument().register = {
      ...otherWork,
      markedBy: 'aziza',
      markedAt: otherWork.savedAt,
    };
    startRegisterSave('present');
    await scheduler.runUntilIdle();

    expect(getDelivery('register').reason).toBe('newer-save');
  });
});

describe('a device clock that was moved ahead', () => {
  test('a correction is not refused in favour of the save that it corrects', async () => {
    simulation.clock.shiftDeviceTime(90 * SECOND);
    startRegisterSave('present');
    await scheduler.runUntilIdle();
    await simulation.complete(simulation.desk.recheckAccess());
    startRegisterSave('late');
    await scheduler.runUntilIdle();

    expect(getServerDocument().register.marks['student-0']).toBe('late');
  });

  test('a hung older save does not overwrite its correction', async () => {
    simulation.clock.shiftDeviceTime(3 * MINUTE);
    startRegisterSave('present');
    await scheduler.runUntil('writeRegister', 'request');
    await scheduler.runStep('hang');
    startRegisterSave('late');
    await simulation.runFor(WRITE_TIMEOUT_MS + MINUTE);
    scheduler.resumeHungOperation();
    await simulation.runFor(MINUTE);

    expect(getServerDocument().register.marks['student-0']).toBe('late');
  });

  test('a save with a reset timestamp is applied once after a lost response', async () => {
    simulation.clock.shiftDeviceTime(HOUR);
    startRegisterSave();
    await runUntilResend('writeRegister', 'response');
    await scheduler.runStep('fail');
    await simulation.runFor(SECOND);

    expect(getDelivery('register').state).toBe('sent');
    expect(server.appliedWrites).toHaveLength(1);
  });
});

test('a device clock moved back during the resend causes no refusal', async () => {
  startRegisterSave();
  removeStudent('student-6');
  await scheduler.runUntil('loadRow:sessions', 'request');
  simulation.clock.shiftDeviceTime(-DAY);
  await scheduler.runUntilIdle();

  expect(getDelivery('register').state).toBe('sent');
});

test('an entry discarded during its delivery is not written', async () => {
  startRegisterSave();
  removeStudent('student-6');
  await scheduler.runUntil('getPermissionMap', 'request');
  await simulation.complete(
    simulation.desk.outbox.discard(`register/${SESSION_ID}`),
  );

  expect(getServerDocument().register).toBeNull();
});
