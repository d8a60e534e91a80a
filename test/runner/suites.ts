import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { run } from '../../dev/script';
import { missingIndexes } from '../emulator/indexes';

export interface Tally {
  passed: number;
  failed: number;
}

interface Job {
  files: string[];
  name?: string;
  /** Where the runner is to leave its JSON report. */
  report: string;
}

export const ONE_FAILURE: Tally = { passed: 0, failed: 1 };

const jestReport = z
  .object({
    numPassedTests: z.int(),
    numFailedTests: z.int(),
    numRuntimeErrorTestSuites: z.int(),
  })
  .transform(report => ({
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
  }));

const playwrightReport = z
  .object({
    stats: z.object({ expected: z.int(), unexpected: z.int(), flaky: z.int() }),
    errors: z.array(z.unknown()),
  })
  .transform(({ stats, errors }) => ({
    passed: stats.expected,
    failed: stats.unexpected + stats.flaky + errors.length,
  }));

/** A runner that crashed, or left no report, counts as a failure. */
const tallyOf = async (
  succeeded: boolean,
  report: string,
  schema: z.ZodType<Tally>,
): Promise<Tally> => {
  const { passed, failed } = await readFile(report, 'utf8')
    .then(text => schema.parse(JSON.parse(text)))
    .catch(() => ONE_FAILURE);
  return { passed, failed: succeeded ? failed : Math.max(failed, 1) };
};

export const runJest = async ({ files, name, report }: Job) => {
  const succeeded = await run('jest', [
    '--json',
    `--outputFile=${report}`,
    ...(name ? [`--testNamePattern=${name}`] : []),
    '--runTestsByPath',
    ...files,
  ]);
  return tallyOf(succeeded, report, jestReport);
};

export const runPlaywright = async ({ files, name, report }: Job) => {
  process.env.PLAYWRIGHT_JSON_OUTPUT_FILE = report;
  const succeeded = await run('playwright', [
    'test',
    '--reporter=list,json',
    '--pass-with-no-tests',
    ...(name ? [`--grep=${name}`] : []),
    ...files,
  ]);
  return tallyOf(succeeded, report, playwrightReport);
};

/** Run last, when the emulator has seen every query that the tests make. */
export const checkIndexes = async (): Promise<Tally> => {
  const missing = await missingIndexes(
    String(process.env.FIRESTORE_EMULATOR_HOST),
  );
  for (const index of missing) {
    console.error(`firestore.indexes.json lacks ${index}`);
  }
  return missing.length ? ONE_FAILURE : { passed: 1, failed: 0 };
};
