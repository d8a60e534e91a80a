import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { LOOPBACK } from '../addresses';

/**
 * Any site open in the developer's browser can send requests to loopback. Those
 * carry its origin, or are marked cross-site, or name its host if it has pointed that here.
 */
const ownPagesOnly: RequestHandler = (request, response, next) => {
  const { host, origin = `http://${host}` } = request.headers;
  const embedded =
    request.get('sec-fetch-site') === 'cross-site' &&
    request.get('sec-fetch-dest') !== 'document';
  if (
    ['localhost', LOOPBACK].includes(request.hostname) &&
    origin === `http://${host}` &&
    !embedded
  ) {
    next();
  } else {
    response
      .status(403)
      .type('text')
      .send('This server answers only its own pages.');
  }
};

/** Listens on loopback alone; on a free port if none is named. */
export const serve = async (handlers: RequestHandler[], wanted = 0) => {
  const server = createServer(
    express().disable('x-powered-by').use(ownPagesOnly, handlers),
  );
  await once(server.listen(wanted, LOOPBACK), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    port,
    origin: `http://localhost:${port}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
