import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { permissionMapDoc } from '../../src/domain/documents';
import { ROLE_DEFAULTS } from '../../src/domain/permissions';
import type { TestLogin } from '../seed/logins';

type Held = readonly string[];

const mapOf = (db: Firestore, { id }: TestLogin) =>
  db.collection('permissionMaps').doc(id);

export const readPermissions = async (
  db: Firestore,
  login: TestLogin,
  transaction?: Transaction,
): Promise<Held> => {
  const [map] = await (transaction ?? db).getAll(mapOf(db, login));
  return (
    permissionMapDoc.safeParse(map?.data()).data?.permissions ??
    ROLE_DEFAULTS[login.role]
  );
};

export const changePermissions = (
  db: Firestore,
  login: TestLogin,
  change: (held: Held) => Held,
) =>
  db.runTransaction(async transaction => {
    transaction.set(
      mapOf(db, login),
      {
        userId: login.id,
        permissions: change(await readPermissions(db, login, transaction)),
        issuedAt: new Date(),
        version: FieldValue.increment(1),
      },
      { merge: true },
    );
  });
