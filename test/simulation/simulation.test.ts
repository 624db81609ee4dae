import fc from 'fast-check';

import { OPTIONAL_FORM, seedInspection } from '../support/seedInspection';
import { commandArbitrary } from './commands';
import { faultArbitrary, stopFaults } from './faults';
import { assertInvariants } from './invariants';
import { Simulation, type Step } from './Simulation';

function readInteger(variableName: string, defaultValue: number): number {
  const value = Number(process.env[variableName] ?? defaultValue);
  if (!Number.isInteger(value))
    throw new Error(`${variableName} (${process.env[variableName]}) must be an integer`);
  return value;
}

const SEED = readInteger('SEED', 1);
const RUN_COUNT = readInteger('RUN_COUNT', 8);
const TIMEOUT_PER_SCENARIO_MS = 60_000;
const SHRINKING_TIMEOUT_MS = 600_000;

const scenarioArbitrary = fc.array(fc.oneof(commandArbitrary, faultArbitrary), {
  maxLength: 50,
  size: 'max',
});

async function runScenario(steps: Step[]): Promise<void> {
  const simulation = new Simulation(await seedInspection({}, OPTIONAL_FORM));
  await simulation.settleSync();
  for (const step of steps) await simulation.runStep(step);
  await stopFaults(simulation);
  await simulation.settleSync();
  await assertInvariants(simulation);
}

test(
  `no saved change is lost in ${RUN_COUNT} fault scenarios from seed ${SEED}`,
  () =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      seed: SEED,
      numRuns: RUN_COUNT,
      unbiased: true,
      includeErrorInReport: true,
    }),
  RUN_COUNT * TIMEOUT_PER_SCENARIO_MS + SHRINKING_TIMEOUT_MS,
);
