import { collection, doc } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';
import { CALLS, type CallName, type Gives, type Takes } from '../domain/calls';
import { SECOND } from '../domain/time';
import { services } from './firebase';
import { request } from './request';

/** Longer than a query's, as a function may have to start first. */
const DEADLINE = 20 * SECOND;

export const callServer = <N extends CallName>(
  name: N,
  input: Takes[N],
): Promise<Gives[N]> =>
  request(async () => {
    const { data } = await httpsCallable(services().functions, name)(input);
    return CALLS[name].gives.parse(data);
  }, DEADLINE);

/** Firestore's automatic ids need no `crypto`, which React Native lacks. */
export const newOperationId = (): string =>
  doc(collection(services().db, 'operations')).id;
