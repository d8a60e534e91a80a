import { run } from './script';

/** Where the browser tests find the production build. */
export const webBuildFolder = () => process.env.WEB_BUILD ?? 'out/web';

/** Makes the production build in `folder`, an absolute path, and points this process and its children at it. */
export const buildWeb = async (folder: string) => {
  const args = ['build', '--config=dev/vite.config.mts', `--outDir=${folder}`];
  if (!(await run('vite', args))) {
    throw new Error('The web build failed.');
  }
  process.env.WEB_BUILD = folder;
};
