import { retry } from 'es-toolkit';
import { z } from 'zod';
import { SECOND } from '../../../src/domain/time';

const TIME_OUT = 5 * SECOND;
const RETRIES = 2;

export interface Gateway {
  url: string;
  key?: string;
}

const address = z.url({
  protocol: /^https?$/,
  error: 'PUSH_GATEWAY_URL is not an http or https address',
});

/** Plain environment variables, since a deploy stops to ask for a declared parameter that is unset. */
export const configuredGateway = (): Gateway | undefined => {
  const { PUSH_GATEWAY_URL: url, PUSH_GATEWAY_KEY: key } = process.env;
  return url ? { url: address.parse(url), key } : undefined;
};

const mayPass = (status: number) =>
  status >= 500 || status === 408 || status === 429;

/** Gives the gateway's final status. Throws if it stays down or silent. */
export const postTo = (
  { url, key }: Gateway,
  idempotencyKey: string,
  push: object,
): Promise<number> =>
  retry(
    async () => {
      const { status, body } = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'idempotency-key': idempotencyKey,
          ...(key && { authorization: `Bearer ${key}` }),
        },
        body: JSON.stringify(push),
        redirect: 'manual',
        signal: AbortSignal.timeout(TIME_OUT),
      });
      await body?.cancel();
      if (mayPass(status)) {
        throw new Error(`The push gateway answered ${status}`);
      }
      return status;
    },
    { retries: RETRIES, delay: attempts => (SECOND / 4) * 2 ** attempts },
  );
