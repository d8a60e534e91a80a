import { CHECKS } from './checks';
import { openSandbox } from './sandbox';

let sandbox;
beforeAll(async () => {
  sandbox = await openSandbox();
});
afterAll(() => sandbox.close());

test.each(CHECKS.map(({ about, name, run }) => [about, name, run]))(
  '%s, %s',
  (_about, _name, run) => run(sandbox),
);
