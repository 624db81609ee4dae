import fc from 'fast-check';

import { UnreachableError } from '@/services/errors';

import { YEAR_MS } from '../support/clientActions';
import type { Fault } from '../support/fakes/FakeNetwork';
import { ALL_DEVICES, commandArbitrary } from './commands';
import type { SimulatedDevice } from './SimulatedDevice';
import type { Simulation, Step } from './Simulation';

function setDiskFull({ disk, services }: SimulatedDevice, isFull: boolean): void {
  disk.isFull = () => isFull;
  services.files.areWritesFailing = isFull;
}

/** `variant` is a small random integer. */
const DEVICE_FAULTS: Record<string, (device: SimulatedDevice, variant: number) => void> = {
  'goes offline': ({ services }) => services.network.setConnected(false),
  'is killed': (device) => device.killApp(),
  'is killed after `variant` write steps': ({ disk }, variant) => {
    disk.remainingStepCount = Math.min(disk.remainingStepCount, variant);
  },
  'has a clock a year fast': ({ services }) => services.clock.setTime(Date.now() + YEAR_MS),
  'has a clock a year slow': ({ services }) => services.clock.setTime(Date.now() - YEAR_MS),
  'has a full disk': (device) => setDiskFull(device, true),
  'fails one write after `variant` writes': ({ disk }, variant) => {
    let writeIndex = 0;
    disk.isFull = () => writeIndex++ === variant;
  },
  'restarts and fails to read a file': (device, variant) => {
    const keys = [...device.disk.files.keys()];
    device.disk.failingReadKeys.add(keys[variant % keys.length] ?? '');
    device.killApp();
  },
};

const REQUEST_FAULTS: Record<string, (device: SimulatedDevice, simulation: Simulation) => Fault> = {
  'is lost': () => 'lost_request',
  'loses its response': () => 'lost_response',
  'stalls and arrives after its timeout': (_, simulation) => (sendRequest) => {
    simulation.stalledRequests.push(sendRequest);
    throw new UnreachableError('The request stalled');
  },
  'succeeds as the app is killed': (device) => async (sendRequest) => {
    await sendRequest();
    device.killApp();
    throw new UnreachableError('The app was killed');
  },
};

const deviceNameArbitrary = fc.constantFrom(...ALL_DEVICES);
const requestNameArbitrary = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom('changeProcess', 'writeRows') },
  {
    weight: 2,
    arbitrary: fc.constantFrom(
      'upload',
      'createRoundProcess',
      'fetchRow',
      'fetchRows',
      'markProcessChanged',
      'getSession',
    ),
  },
);

const deviceFaultArbitrary = fc
  .tuple(deviceNameArbitrary, fc.constantFrom(...Object.entries(DEVICE_FAULTS)), fc.nat(5))
  .map(([deviceName, [description, applyFault], variant]): Step => ({
    run: ({ devices }) => applyFault(devices[deviceName], variant),
    toString: () => `${deviceName} ${description}, variant (${variant})`,
  }));

const requestFaultArbitrary = fc
  .tuple(deviceNameArbitrary, requestNameArbitrary, fc.constantFrom(...Object.entries(REQUEST_FAULTS)))
  .map(([deviceName, requestName, [description, createFault]]): Step => ({
    run(simulation) {
      const device = simulation.devices[deviceName];
      device.services.network.injectFault(requestName, createFault(device, simulation));
    },
    toString: () => `${deviceName}: the next ${requestName} ${description}`,
  }));

const interleavingArbitrary = fc
  .tuple(deviceNameArbitrary, requestNameArbitrary, commandArbitrary)
  .map(([deviceName, requestName, command]): Step => ({
    run: (simulation) =>
      simulation.devices[deviceName].services.network.injectFault(requestName, async () => {
        if (simulation.isInterleaving) return;
        simulation.isInterleaving = true;
        await simulation.runStep(command);
        simulation.isInterleaving = false;
      }),
    toString: () => `${deviceName}: the next ${requestName} waits for (${command.toString()})`,
  }));

const recoveryStep: Step = {
  async run(simulation) {
    for (const device of Object.values(simulation.devices)) {
      device.services.network.setConnected(true);
      device.services.clock.advanceTime(10 * 60_000);
      setDiskFull(device, false);
    }
    await simulation.deliverStalledRequests();
  },
  toString: () => 'ten minutes pass: connections and disks recover, and stalled requests arrive',
};

export const faultArbitrary = fc.oneof(
  { weight: 4, arbitrary: deviceFaultArbitrary },
  { weight: 6, arbitrary: requestFaultArbitrary },
  { weight: 2, arbitrary: interleavingArbitrary },
  { weight: 2, arbitrary: fc.constant(recoveryStep) },
);

/** Also restarts each app, so that only stored changes remain. A wrong clock stays wrong. */
export async function stopFaults(simulation: Simulation): Promise<void> {
  for (const device of Object.values(simulation.devices)) {
    device.services.network.clearFaults();
    device.disk.failingReadKeys.clear();
    device.killApp();
  }
  await simulation.runStep(recoveryStep);
}
