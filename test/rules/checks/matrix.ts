import assert from 'node:assert/strict';
import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  where,
} from 'firebase/firestore/lite';
import { EXPECTATIONS, PEOPLE } from '../expectations';
import { createSample } from '../samples';
import { allowedOf, freshId } from '../sandbox';
import { staff } from '../school';

const listing = (db, path, scope) =>
  getDocs(
    query(
      doc(db, path).parent,
      ...Object.entries(scope).map(([field, is]) => where(field, '==', is)),
    ),
  );

const OPERATIONS = {
  get: (db, { path }) => getDoc(doc(db, path)),
  list: (db, { path, scope }) => listing(db, path, scope),
  'list all': (db, { path }) => listing(db, path, {}),
  create: (db, { create }, me) => create(db, me),
  update: (db, { update }, me) => update(db, me),
  delete: (db, { path }) => deleteDoc(doc(db, path)),
};

const accountOf = (id, { permissions, branchIds, onStaff = true }) => ({
  ...(permissions && staff(id, permissions, branchIds)),
  ...(!onStaff && { [`staffUsers/${id}`]: null }),
});

const whoMay = async ({ store, phoneOf }, operation, name) => {
  const cast = freshId();
  const idOf = person => `${person}-${cast}`;
  const stored = {};
  const requests = {};
  for (const [person, traits] of Object.entries(PEOPLE)) {
    const { owns, signedIn = true } = traits;
    const me = idOf(person);
    const sample = createSample(name, freshId(), owns ? me : idOf('owner'));
    Object.assign(
      stored,
      accountOf(me, traits),
      operation === 'create' ? sample.beforeCreate : sample.stored,
    );
    requests[person] = () =>
      OPERATIONS[operation](phoneOf(signedIn ? me : undefined), sample, me);
  }
  await store(stored);
  return allowedOf(Object.keys(PEOPLE), person => requests[person]());
};

export const matrixChecks = Object.entries(EXPECTATIONS).flatMap(
  ([name, row]) =>
    Object.keys(OPERATIONS).map(operation => {
      const people = row[operation] ?? [];
      return {
        about: name,
        name: `${operation}: ${people.join(', ') || 'nobody'}`,
        run: async sandbox =>
          assert.deepEqual(
            await whoMay(sandbox, operation, name),
            new Set(people),
          ),
      };
    }),
);
