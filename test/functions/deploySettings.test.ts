/** Settings that take effect only in production: the emulator ignores them. */
import { fieldOverrides } from '../../firestore.indexes.json';
import * as triggers from '../../functions/src/triggers';

test('every trigger is retried after a failure', () => {
  const namesWithoutRetry = Object.keys(triggers).filter(
    name => triggers[name].__endpoint.eventTrigger.retry !== true,
  );
  expect(namesWithoutRetry).toEqual([]);
});

test('alerts.expiresAt is the only field with a TTL policy', () => {
  expect(fieldOverrides.filter(({ ttl }) => ttl)).toMatchObject([
    { collectionGroup: 'alerts', fieldPath: 'expiresAt' },
  ]);
});
