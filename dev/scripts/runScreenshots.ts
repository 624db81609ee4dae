import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import pLimit from 'p-limit';

import { connectAdmin } from '../backend/connectAdmin';
import { runScript } from '../backend/processSupervisor';
import { startBackend } from '../backend/startBackend';
import { launchChromium } from '../screenshots/launchChromium';
import { runScenario, VARIANTS, type Scenario, type VariantName } from '../screenshots/scenarioContext';
import { startMetro } from '../screenshots/startMetro';

// Usage: npm run screenshots -- [scenario...] [--variant light|dark|german|large-text]... [--use-running-backend]

const SCENARIO_DIRECTORY = path.resolve(__dirname, '../screenshots/scenarios');
const MAX_CONCURRENT_RUN_COUNT = Math.max(2, availableParallelism() - 1);

function loadScenario(scenarioName: string): Scenario {
  return (createRequire(__filename)(path.join(SCENARIO_DIRECTORY, scenarioName)) as { default: Scenario })
    .default;
}

runScript(async (supervisor) => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      variant: { type: 'string', multiple: true, default: Object.keys(VARIANTS) },
      'use-running-backend': { type: 'boolean' },
    },
  });
  const allScenarioNames = (await readdir(SCENARIO_DIRECTORY)).map((fileName) => path.parse(fileName).name);
  const browser = await launchChromium();
  if (!values['use-running-backend']) await startBackend(supervisor);
  await startMetro(supervisor);
  const admin = connectAdmin();

  const runs = (positionals.length > 0 ? positionals : allScenarioNames).flatMap((scenarioName) => {
    const scenario = loadScenario(scenarioName);
    return (values.variant as VariantName[]).map((variantName) => ({ scenario, scenarioName, variantName }));
  });
  let failureCount = 0;
  const limitConcurrency = pLimit(MAX_CONCURRENT_RUN_COUNT);
  await Promise.all(
    runs.map(async (run) => {
      const errors = await limitConcurrency(runScenario, browser, admin, run);
      console.log(`${errors.length === 0 ? 'ok  ' : 'FAIL'} ${run.scenarioName} (${run.variantName})`);
      for (const error of new Set(errors)) console.error(error);
      if (errors.length > 0) failureCount += 1;
    }),
  );
  await browser.close();
  return failureCount === 0 ? 0 : 1;
});
