import type { RequestHandler } from 'express';
import type { Firestore } from 'firebase-admin/firestore';
import type { Ports } from '../addresses';
import { panelRoutes } from '../panel/routes';
import type { TestLogin } from '../seed/logins';
import { pushGateway } from './pushGateway';
import { createRelay } from './relay';
import { serve } from './serve';

interface Options {
  db: Firestore;
  emulators: Ports;
  logins: TestLogin[];
  /** Serves the pages: Vite, or a finished build. */
  files: RequestHandler;
  /** Free ports are taken if none are given. */
  ports?: { workbench: number; phones: number[] };
}

/** The workbench and its phones, each on an origin of its own. */
export const serveWorkbench = async ({
  db,
  emulators,
  logins,
  files,
  ports = { workbench: 0, phones: [0, 0] },
}: Options) => {
  const gateway = pushGateway();
  const serveApp = async (port: number, ...more: RequestHandler[]) => {
    const relay = createRelay(emulators);
    return {
      relay,
      ...(await serve([relay.middleware, gateway, ...more, files], port)),
    };
  };

  const phones = await Promise.all(ports.phones.map(port => serveApp(port)));
  const relays = new Map(phones.map(({ port, relay }) => [port, relay]));
  const workbench = await serveApp(
    ports.workbench,
    panelRoutes(db, logins, relays),
  );
  return {
    origin: workbench.origin,
    stop: () => Promise.all([workbench, ...phones].map(({ stop }) => stop())),
  };
};
