import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import { z } from 'zod';
import { Failure } from '../domain/failure';
import { createTurns } from '../utils/turns';

export type DeviceStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setItem' | 'removeMany'
>;

/** What the server can give again. */
export const COPIES = ['access', 'cache'] as const;
/** What the user entered. */
export const OWN_WORK = ['outbox', 'drafts'] as const;
type Area = (typeof COPIES | typeof OWN_WORK)[number];

const FORMAT_VERSION = 1;
const envelope = z.object({
  version: z.literal(FORMAT_VERSION),
  data: z.unknown(),
});

const KEY = /^bugun\/users\/([^/]+)\/([^/]+)\/(.+)$/s;

const findKeys = async (
  storage: DeviceStorage,
  areas: readonly Area[],
  ofUser?: string,
) =>
  (await storage.getAllKeys()).flatMap(key => {
    const [, userId = '', area, name = ''] = KEY.exec(key) ?? [];
    const wanted =
      areas.some(one => one === area) && userId === (ofUser ?? userId);
    return wanted ? [{ key, userId, name }] : [];
  });

/** Whoever has a stored permission map is the one signed in. */
export const findSignedInUser = async (
  storage: DeviceStorage,
): Promise<string | undefined> =>
  (await findKeys(storage, ['access']))[0]?.userId;

/** Empties areas in one step, for one user or for all. */
export const sweep = async (
  storage: DeviceStorage,
  areas: readonly Area[],
  ofUser?: string,
) => {
  const found = await findKeys(storage, areas, ofUser);
  await storage.removeMany(found.map(({ key }) => key));
};

/** One user's part of the phone's storage. Writes keep their order, and none follows `close`. */
export const openShelf = (storage: DeviceStorage, userId: string) => {
  const inTurn = createTurns();
  let closed = false;
  const keyOf = (area: Area, name: string) =>
    `bugun/users/${userId}/${area}/${name}`;

  const change = (step: () => Promise<void>) =>
    inTurn(async () => {
      if (closed) {
        throw new Failure('signed-out');
      }
      await step().catch(() => Promise.reject(new Failure('storage')));
    });

  return {
    /** `data` is undefined for a record that is damaged or of another version. */
    read: async (area: Area) => {
      const found = await findKeys(storage, [area], userId);
      const texts = await storage.getMany(found.map(({ key }) => key));
      return found.map(({ key, name }) => {
        const text = texts[key] ?? '';
        const [, record] = attempt(() => envelope.parse(JSON.parse(text)));
        return { name, size: text.length, data: record?.data };
      });
    },

    /** Resolves to the record's size, in characters, once it is stored. */
    write: async (area: Area, name: string, data: unknown) => {
      const text = JSON.stringify({ version: FORMAT_VERSION, data });
      await change(() => storage.setItem(keyOf(area, name), text));
      return text.length;
    },

    remove: (area: Area, names: string[]) =>
      change(() => storage.removeMany(names.map(name => keyOf(area, name)))),

    empty: (area: Area) => change(() => sweep(storage, [area], userId)),

    /** Empties the areas and closes the shelf. If it cannot empty them, it stays open. */
    close: (areas: readonly Area[]) =>
      change(async () => {
        await sweep(storage, areas, userId);
        closed = true;
      }),

    /** Closes the shelf as it stands. */
    abandon: () => {
      closed = true;
    },
  };
};

export type Shelf = ReturnType<typeof openShelf>;
