import { retry } from 'es-toolkit';
import { read } from './panel';

/** Runs a check until it stops throwing, as triggers finish in their own time. */
export const eventually = check =>
  retry(async () => check(), { retries: 400, delay: 100 });

/** The document, once the server has completed it. */
export const completed = (collection, id) =>
  eventually(async () => {
    const data = await read(collection, id);
    if (!data?.derived) {
      throw new Error(`${collection}/${id} has no derived fields`);
    }
    return data;
  });
