/** `npm run dev`: the emulators, a school in them, and the workbench. */
import getPort from 'get-port';
import { DEV_PORTS, LOOPBACK, WEB_PORTS } from './addresses';
import { requireEmulatorTools, requireFreePorts } from './prerequisites';
import { defer, runScript } from './script';
import { LOGINS } from './seed/logins';
import { generateSchool } from './seed/school';
import { startSeededEmulators } from './seed/seededEmulators';
import { GATEWAY_PATH } from './server/pushGateway';
import { serveWorkbench } from './server/workbench';

const startVite = async () => {
  const { createServer } = await import('vite');
  return createServer({
    configFile: 'dev/vite.config.mts',
    server: {
      middlewareMode: true,
      ws: { host: LOOPBACK, port: await getPort({ host: LOOPBACK }) },
    },
  });
};

runScript(async () => {
  requireEmulatorTools();
  await requireFreePorts([
    ...Object.values(DEV_PORTS),
    WEB_PORTS.workbench,
    ...WEB_PORTS.phones,
  ]);

  console.log('Starting the emulators and seeding a school…');
  const [{ db, log, ended }, vite] = await Promise.all([
    startSeededEmulators(generateSchool(), {
      ports: DEV_PORTS,
      settings: {
        PUSH_GATEWAY_URL: `http://${LOOPBACK}:${WEB_PORTS.workbench}${GATEWAY_PATH}`,
      },
    }),
    startVite(),
  ]);
  const { origin } = await serveWorkbench({
    db,
    emulators: DEV_PORTS,
    logins: Object.values(LOGINS),
    files: vite.middlewares,
    ports: WEB_PORTS,
  });

  console.log(`
Bugun is ready.

  Workbench      ${origin}/
  The app alone  ${origin}/app/
  A test login   ${LOGINS.mentor.email} / ${LOGINS.mentor.password}
  Server log     ${log}

Ctrl-C stops everything.`);
  defer(() => console.log('\nStopping…'));

  await ended;
  throw new Error(`The emulators stopped: see ${log}`);
});
