/** Carries a phone's requests to the emulators, over a signal that can be changed. */
import {
  request as httpRequest,
  type IncomingHttpHeaders,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import type { Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { omit, sumBy } from 'es-toolkit';
import { LOOPBACK, PROJECT, type Ports } from '../addresses';
import type { Signal } from './signals';
import { createWeakLink } from './weakLink';

type Service = keyof Ports;

export interface Exchange {
  service: Service;
  method: string;
  path: string;
  /** The signal as the request left. */
  signal: Signal;
  startedAt: number;
  requestBody: string;
  /** On the wire: headers, and the body as compressed. */
  bytesUp: number;
  bytesDown: number;
  /** The part of `bytesUp` and `bytesDown` that is headers. */
  headerBytes: number;
  /** True after the response has finished or the connection has closed. */
  isClosed: boolean;
  /** When the emulator received the request and when it responded. */
  serverInterval?: [startedAt: number, endedAt: number];
  /** These three are missing until an answer reaches the phone. */
  status?: number;
  responseBody?: string;
  endedAt?: number;
}

interface Answer {
  status: number;
  type: string;
  body: string;
}

const ROUTES: [prefix: string, Service][] = [
  ['/identitytoolkit.googleapis.com/', 'auth'],
  ['/securetoken.googleapis.com/', 'auth'],
  ['/v1/projects/', 'firestore'],
  [`/${PROJECT}/`, 'functions'],
];

const page = (status: number, title: string): Answer => ({
  status,
  type: 'text/html',
  body: `<!doctype html><title>${title}</title><h1>${title}</h1>`,
});

const wireSize = (first: string, headers: IncomingHttpHeaders, body: Buffer) =>
  `${first} HTTP/1.1\r\n\r\n`.length +
  sumBy(Object.entries(headers), header => `${header.join(': ')}\r\n`.length) +
  body.length;

/** Chromium quietly repeats a request whose connection closes without a byte, so send it noise. */
const cut = (socket: Socket) => socket.end('no carrier');

const forward = async (
  { method, url: path, headers }: IncomingMessage,
  body: Buffer,
  port: number,
): Promise<Answer> => {
  const answer = await new Promise<IncomingMessage>((resolve, reject) => {
    const plain = omit(headers, ['host', 'connection', 'accept-encoding']);
    httpRequest(
      { host: LOOPBACK, port, method, path, headers: plain, agent: false },
      resolve,
    )
      .on('error', reject)
      .end(body);
  });
  return {
    status: answer.statusCode ?? 502,
    type: answer.headers['content-type'] ?? 'text/plain',
    body: String(await buffer(answer)),
  };
};

/** `record` is told of each exchange as it starts; the relay fills in the rest as it happens. */
export const createRelay = (
  emulators: Ports,
  record?: (exchange: Exchange) => void,
) => {
  const [up, down] = [createWeakLink(), createWeakLink()];
  const hanging = new Set<Socket>();
  let current: Signal = 'good';
  let errors = 0;

  const hang = (socket: Socket) =>
    hanging.add(socket.once('close', () => hanging.delete(socket)));

  const answerTo = (
    request: IncomingMessage,
    body: Buffer,
    { signal, service }: Exchange,
  ) => {
    switch (signal) {
      case 'erroring':
        return page(errors++ % 2 ? 500 : 503, 'Server error');
      case 'portal':
        return page(200, 'Log in to use this Wi-Fi');
      default:
        return forward(request, body, emulators[service]);
    }
  };

  const carry = async (
    request: IncomingMessage,
    response: ServerResponse,
    service: Service,
  ) => {
    const { method = 'GET', url: path = '/', socket } = request;
    const signal = current;
    const body = await buffer(request);
    const bytesUp = wireSize(`${method} ${path}`, request.headers, body);
    const exchange: Exchange = {
      service,
      method,
      path,
      signal,
      startedAt: Date.now(),
      requestBody: String(body),
      bytesUp,
      headerBytes: bytesUp - body.length,
      bytesDown: 0,
      isClosed: false,
    };
    response.once('close', () => (exchange.isClosed = true));
    record?.(exchange);
    if (signal === 'dead') {
      return cut(socket);
    }
    if (signal === 'silent') {
      return hang(socket);
    }
    if (signal === 'weak') {
      await up(exchange.bytesUp);
    }

    const forwardedAt = Date.now();
    const answer = await answerTo(request, body, exchange);
    exchange.serverInterval = [forwardedAt, Date.now()];
    const packed = gzipSync(answer.body);
    const headers = {
      'content-type': answer.type,
      'content-encoding': 'gzip',
      'content-length': String(packed.length),
    };
    const bytesDown = wireSize(String(answer.status), headers, packed);
    if (signal === 'weak') {
      await down(bytesDown);
    }
    if (signal === 'answers-lost' || current === 'dead') {
      return cut(socket);
    }
    Object.assign(exchange, {
      status: answer.status,
      responseBody: answer.body,
      bytesDown,
      headerBytes: exchange.headerBytes + bytesDown - packed.length,
      endedAt: Date.now(),
    });
    return response.writeHead(answer.status, headers).end(packed);
  };

  return {
    middleware: (
      request: IncomingMessage,
      response: ServerResponse,
      next: () => void,
    ) => {
      const route = ROUTES.find(([prefix]) => request.url?.startsWith(prefix));
      if (route) {
        carry(request, response, route[1]).catch(() => response.destroy());
      } else {
        next();
      }
    },
    signal: () => current,
    setSignal: (signal: Signal) => {
      current = signal;
      // A browser has six connections to an origin, and the silence may hold them all.
      if (signal !== 'silent') {
        hanging.forEach(cut);
        hanging.clear();
      }
    },
  };
};

export type Relay = ReturnType<typeof createRelay>;
