import fc from 'fast-check';

import { seedDefect } from '../../dev/seed/seedDefects';
import { seedSchedule } from '../../dev/seed/seedSchedule';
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
/** A long run is split into concurrent shards, which use consecutive seeds. */
const SHARD_COUNT = Math.min(4, Math.ceil(RUN_COUNT / 25));
const SHARDS = Array.from({ length: SHARD_COUNT }, (_, shardIndex) => ({
  seed: SEED + shardIndex,
  runCount: Math.floor((RUN_COUNT + shardIndex) / SHARD_COUNT),
}));
const TIMEOUT_PER_SCENARIO_MS = 60_000;
const SHRINKING_TIMEOUT_MS = 600_000;

const scenarioArbitrary = fc.array(fc.oneof(commandArbitrary, faultArbitrary), {
  maxLength: 60,
  size: 'max',
});

async function runScenario(steps: Step[]): Promise<void> {
  const seeded = await seedInspection({}, OPTIONAL_FORM);
  const { id: processId, templateId, propertyId } = seeded.process;
  await seedSchedule(seeded, { templateId, propertyIds: [propertyId] });
  await seedDefect(seeded, { propertyId, processId });
  const simulation = new Simulation(seeded);
  await simulation.settleSync();
  for (const step of steps) await simulation.runStep(step);
  await stopFaults(simulation);
  await simulation.settleSync();
  await assertInvariants(simulation);
}

test.concurrent.each(SHARDS)(
  'no saved change is lost in $runCount fault scenarios from seed $seed',
  ({ seed, runCount }) =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      seed,
      numRuns: runCount,
      unbiased: true,
      includeErrorInReport: true,
    }),
  RUN_COUNT * TIMEOUT_PER_SCENARIO_MS + SHRINKING_TIMEOUT_MS,
);
