import assert from 'node:assert/strict';
import { freshId, outcomeOf } from '../sandbox';

/**
 * Checks are plain `{ about, name, run(sandbox) }`, so that Jest and the mutation
 * run can share them. Each scene gets a new user `me` and a new document `id`,
 * and gives what is `stored` beforehand and the `request` that `me` then makes.
 */
export const checksOf = (about, scenesByOutcome) =>
  Object.entries(scenesByOutcome).flatMap(([outcome, scenes]) =>
    Object.entries(scenes).map(([name, scene]) => ({
      about,
      name: `${outcome}: ${name}`,
      run: async ({ store, phoneOf }) => {
        const me = freshId();
        const { stored, request } = scene({ me, id: freshId() });
        await store(stored);
        assert.equal(await outcomeOf(request(phoneOf(me))), outcome);
      },
    })),
  );
