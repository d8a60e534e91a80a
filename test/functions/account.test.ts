import { hash } from 'node:crypto';
import { range } from 'es-toolkit';
import { eventually } from '../support/eventually';
import { addCaller, outcomeOf } from '../support/outcomes';
import {
  addBranch,
  addGroup,
  addSession,
  db,
  newId,
  put,
  read,
} from '../support/panel';

describe('getPermissionMap', () => {
  test('gives the stored map with the profile and branches, also for null data', async () => {
    const branch = await addBranch({
      timeZone: 'Asia/Samarkand',
      rooms: ['7', '3'],
    });
    const permissions = ['booking.verify', 'syllabus.edit'];
    const user = await addCaller('mentor', [branch, branch], { permissions });
    const before = Date.now();
    const { readAt, ...access } = await user.call('getPermissionMap', null);
    expect(access).toEqual({
      userId: user.id,
      permissions,
      version: 1,
      issuedAt: (await read('permissionMaps', user.id)).issuedAt
        .toDate()
        .toISOString(),
      profile: {
        displayName: user.displayName,
        email: user.email,
        role: 'mentor',
      },
      branches: [branch],
    });
    expect(Date.parse(readAt)).toBeGreaterThanOrEqual(before);
  });

  test("stores the role's defaults for someone with no map, so that the rules agree", async () => {
    const user = await addCaller('moderator', await addBranch());
    await db.doc(`permissionMaps/${user.id}`).delete();
    const permissions = ['moderation.read', 'moderation.decide'];
    expect(await user.call('getPermissionMap')).toMatchObject({ permissions });
    expect(await read('permissionMaps', user.id)).toMatchObject({
      permissions,
    });
  });

  test('gives defaults for a bare, a malformed and a missing branch', async () => {
    const bare = await put('branches', { name: 'Yunusobod' });
    const malformed = await addBranch({ timeZone: 'Tashkent', rooms: '204' });
    const missing = { id: newId() };
    const user = await addCaller('mentor', [bare, malformed, missing]);
    await addSession(await addGroup(bare, user, []), { room: '305' });
    const timeZone = 'Asia/Tashkent';
    await eventually(async () =>
      expect((await user.call('getPermissionMap')).branches).toEqual([
        { ...bare, timeZone, rooms: ['305'] },
        { ...malformed, timeZone, rooms: [] },
        { ...missing, name: missing.id, timeZone, rooms: [] },
      ]),
    );
  });

  test('names what is wrong with a staff record', async () => {
    const spread = await addCaller(
      'mentor',
      range(21).map(() => ({ id: newId() })),
    );
    await expect(spread.call('getPermissionMap')).rejects.toMatchObject({
      details: { reason: 'too-many-branches' },
      message: expect.stringContaining('at most 20'),
    });
    const janitor = await addCaller('janitor', []);
    expect(await outcomeOf(janitor.call('getPermissionMap'))).toBe(
      'failed-precondition: malformed',
    );
  });
});

test('a push token belongs to its latest user, who alone can take it back', async () => {
  const [first, second] = [
    await addCaller('mentor', []),
    await addCaller('support', []),
  ];
  const [shared, own] = [`apns://${newId()}/${'x'.repeat(2000)}`, newId()];
  const stored = token => read('pushTokens', hash('sha256', token));

  await first.call('registerPushToken', { token: own });
  await first.call('registerPushToken', { token: shared, language: 'uz' });
  await second.call('registerPushToken', { token: shared, language: 'ru' });
  await first.call('unregisterPushToken', { token: shared });
  expect(await stored(shared)).toEqual({
    token: shared,
    userId: second.id,
    language: 'ru',
    updatedAt: expect.anything(),
  });

  await second.call('unregisterPushToken', { token: shared });
  expect(await stored(shared)).toBeUndefined();
  expect(await second.call('unregisterPushToken', { token: shared })).toEqual(
    {},
  );
  expect(await stored(own)).toMatchObject({ userId: first.id, language: 'en' });
});
