import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import express, { type RequestHandler } from 'express';
import { LOOPBACK } from '../addresses';

/**
 * Any site open in the developer's browser can send requests to loopback. Those
 * carry its origin or, if it has pointed its own name here, its host.
 */
const ownPagesOnly: RequestHandler = (request, response, next) => {
  const { host, origin = `http://${host}` } = request.headers;
  if (
    ['localhost', LOOPBACK].includes(request.hostname) &&
    origin === `http://${host}`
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
    origin: `http://localhost:${port}`,
    stop: async () => {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
};
