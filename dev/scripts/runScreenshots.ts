import { readdir } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { PORTS } from '../backend/addresses';
import { connectAdmin } from '../backend/connectAdmin';
import { runScript, type ProcessSupervisor } from '../backend/processSupervisor';
import { startBackend } from '../backend/startBackend';
import { launchChromium } from '../screenshots/launchChromium';
import {
  PREVIEW_ORIGIN,
  runScenario,
  VARIANTS,
  type Scenario,
  type VariantName,
} from '../screenshots/scenarioContext';

// Usage: npm run screenshots -- [scenario...] [--variant light|dark|german]... [--use-running-backend]

const SCENARIO_DIRECTORY = path.resolve(__dirname, '../screenshots/scenarios');

function startMetro(supervisor: ProcessSupervisor): Promise<void> {
  return supervisor.startServer({
    name: 'metro',
    command: ['expo', 'start', 'dev', '--localhost', '--port', String(PORTS.metro)],
    env: { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    isReady: async () => (await fetch(`${PREVIEW_ORIGIN}/status`)).ok,
  });
}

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

  let failureCount = 0;
  for (const scenarioName of positionals.length > 0 ? positionals : allScenarioNames) {
    const scenario = loadScenario(scenarioName);
    for (const variantName of values.variant as VariantName[]) {
      const errors = await runScenario(browser, admin, { scenario, scenarioName, variantName });
      console.log(`${errors.length === 0 ? 'ok  ' : 'FAIL'} ${scenarioName} (${variantName})`);
      for (const error of new Set(errors)) console.error(error);
      if (errors.length > 0) failureCount += 1;
    }
  }
  await browser.close();
  return failureCount === 0 ? 0 : 1;
});
