import { GrpcStatus } from 'firebase-admin/firestore';
import { ensurePermissionMap } from '../../functions/src/derive/permissionMap';
import { ROLE_DEFAULTS, ROLES } from '../../src/domain/permissions';
import { deliver, settle, takeEvents } from '../support/heldTriggers';
import { addStaff, db, put, read } from '../support/panel';
import { amend, erase, everyDoc } from '../support/stored';

const mapOf = ({ id }) => read('permissionMaps', id);
const hire = async (role, fields) => {
  const staff = await addStaff(role, [], fields);
  await settle();
  return staff;
};

test.each(ROLES)("a new %s gets the role's defaults", async role => {
  const staff = await hire(role);
  expect(await mapOf(staff)).toMatchObject({
    userId: staff.id,
    permissions: ROLE_DEFAULTS[role],
    version: 1,
  });
});

test('an unedited map follows a new role, once', async () => {
  const staff = await hire('mentor');
  const first = await mapOf(staff);
  await amend('staffUsers', staff, { role: 'finance' });
  await deliver(await settle());
  const map = await mapOf(staff);
  expect(map).toMatchObject({ permissions: ROLE_DEFAULTS.finance, version: 2 });
  expect(map.issuedAt.toMillis()).toBeGreaterThan(first.issuedAt.toMillis());
});

test('an edited map loses only the old defaults that the new role lacks, and a later grant outlasts a repeat', async () => {
  const staff = await hire('mentor', {
    permissions: ['session.read', 'feedback.write', 'balance.read'],
  });
  await amend('staffUsers', staff, { role: 'branch_manager' });
  const events = await settle();
  expect((await mapOf(staff)).permissions).toEqual([
    'session.read',
    'balance.read',
  ]);

  await amend('permissionMaps', staff, { permissions: ['feedback.write'] });
  await deliver(events);
  expect((await mapOf(staff)).permissions).toEqual(['feedback.write']);
});

test('two role changes delivered backwards end at the last role', async () => {
  const staff = await hire('finance');
  await amend('staffUsers', staff, { role: 'support' });
  const late = await takeEvents();
  await amend('staffUsers', staff, { role: 'moderator' });
  await settle();
  await deliver(late);
  expect((await mapOf(staff)).permissions).toEqual(ROLE_DEFAULTS.moderator);
});

test('a role change whose transaction expires fails the trigger, so that the platform retries it', async () => {
  const staff = await hire('finance');
  await amend('staffUsers', staff, { role: 'support' });
  const error = Object.assign(
    new Error('The referenced transaction has expired or is no longer valid.'),
    { code: GrpcStatus.INVALID_ARGUMENT },
  );
  jest.spyOn(db, 'runTransaction').mockRejectedValueOnce(error);

  await expect(deliver(await takeEvents())).rejects.toBe(error);
});

test('a deleted map comes back as the defaults, with a higher version', async () => {
  const staff = await hire('support', { permissions: [] });
  await erase('permissionMaps', staff);
  await settle();
  expect(await mapOf(staff)).toMatchObject({
    permissions: ROLE_DEFAULTS.support,
    version: 2,
  });
});

test('defaults never replace a map that the panel writes at the same moment', async () => {
  const { id } = await addStaff('finance', []);
  const getAll = db.getAll.bind(db);
  jest.spyOn(db, 'getAll').mockImplementationOnce(async (...refs) => {
    const found = await getAll(...refs);
    await put('permissionMaps', {
      id,
      permissions: [],
      issuedAt: new Date(),
      version: 7,
    });
    return found;
  });
  expect(await ensurePermissionMap(id)).toMatchObject({
    permissions: [],
    version: 7,
  });
});

test('an account that is not staff gets no map', async () => {
  expect(await ensurePermissionMap('stranger')).toBeUndefined();
  expect(await everyDoc('permissionMaps')).toEqual([]);
});
