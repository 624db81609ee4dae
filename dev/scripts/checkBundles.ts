import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../backend/paths';
import { runScript } from '../backend/processSupervisor';

const EXPORT_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
const PLATFORMS = ['ios', 'android'];
/** Development code, and the icon font that a Paper component with an icon brings along. */
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|bench)\/|^\/(src|app)\/.*\.test\.|MaterialCommunityIcons/;

async function verifyProductionBundle(platform: string): Promise<void> {
  const bundleDirectory = path.join(ROOT_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = (await readdir(bundleDirectory)).find((fileName) => fileName.endsWith('.hbc'));
  if (!bundleName) throw new Error(`bundleDirectory (${bundleDirectory}) has no Hermes bundle`);
  const bundlePath = path.join(bundleDirectory, bundleName);

  const { sources } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  if (!sources.includes('/src/createApp.tsx'))
    throw new Error(`The source map of ${bundleName} does not list /src/createApp.tsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}`);
  console.log(
    `${platform}: ${(await stat(bundlePath)).size} bytes, ${sources.length} modules, none from dev/ or test/`,
  );
}

// Exports the production bundles for both platforms and the dev entry for one.
runScript(async ({ runCommand }) => {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const exitCode = await runCommand(['expo', 'export', '--source-maps', ...platformArguments], EXPORT_ENV);
  if (exitCode !== 0) return exitCode;
  for (const platform of PLATFORMS) await verifyProductionBundle(platform);
  return runCommand(
    ['expo', 'export', '--platform', 'android', '--no-bytecode'],
    EXPORT_ENV,
    path.join(ROOT_DIRECTORY, 'dev'),
  );
});
