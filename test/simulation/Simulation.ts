import { isDeepStrictEqual } from 'node:util';

import type { Attachment } from '@/domain/entities/attachment';
import type { FieldValue } from '@/domain/entities/fieldValue';
import type { FormValue } from '@/domain/forms/values';
import { RefusalError } from '@/domain/refusal';
import { selectOps } from '@/redux/selectors/syncStatus';
import { StorageError, UnreachableError } from '@/services/errors';

import type { SeededInspection } from '../support/seedInspection';
import type { TestClient } from '../support/testClient';
import { SimulatedDevice } from './SimulatedDevice';

const MAX_SETTLING_ROUND_COUNT = 6;

export type DeviceName = 'workerPhone' | 'workerTablet' | 'managerPhone';

export type Change =
  | { type: 'answer'; answer: FieldValue; overwrittenValue: FormValue | undefined }
  | { type: 'photo'; attachment: Attachment; bytes: Buffer }
  | { type: 'photoDeletion'; attachmentId: string }
  | { type: 'row'; table: 'messages' | 'timeEntries'; rowId: string }
  | { type: 'round'; roundId: string }
  | { type: 'defectFix'; defectId: string }
  | { type: 'status'; opId: string; submittedPhotoIds: string[] };

export type RecordedChange = Change & { deviceName: DeviceName; isSaved: boolean };

/** A command or a fault. A failing scenario is printed as the descriptions of its steps. */
export interface Step {
  run: (simulation: Simulation) => unknown;
  toString: () => string;
}

/** The app shows these errors to the user. Any other error fails the scenario. */
function ignoreExpectedError(error: unknown): void {
  if (![RefusalError, StorageError, UnreachableError].some((errorClass) => error instanceof errorClass))
    throw error;
}

/** One process, its assignee with two devices, and a manager. */
export class Simulation {
  readonly seeded: SeededInspection;
  readonly devices: Record<DeviceName, SimulatedDevice>;
  readonly changes: RecordedChange[] = [];
  /** Requests that timed out on their device, and have not reached the server yet. */
  readonly stalledRequests: (() => Promise<unknown>)[] = [];
  /** True while a step runs in the middle of a sync cycle. */
  isInterleaving = false;

  constructor(seeded: SeededInspection) {
    this.seeded = seeded;
    this.devices = {
      managerPhone: new SimulatedDevice(seeded.users.manager),
      workerPhone: new SimulatedDevice(seeded.users.worker),
      workerTablet: new SimulatedDevice(seeded.users.worker),
    };
  }

  async runStep(step: Step): Promise<void> {
    try {
      await step.run(this);
    } catch (error) {
      ignoreExpectedError(error);
    }
  }

  /** A change counts as saved once storage has confirmed it, which is when the app shows "Saved". */
  async recordChange(deviceName: DeviceName, client: TestClient, change: Change): Promise<void> {
    const recordedChange = { ...change, deviceName, isSaved: false };
    this.changes.push(recordedChange);
    await client.session.persistence.waitUntilStored();
    recordedChange.isSaved = true;
  }

  async deliverStalledRequests(): Promise<void> {
    // The sender has timed out, so the response is ignored.
    for (const sendRequest of this.stalledRequests.splice(0)) await sendRequest().catch(() => undefined);
  }

  /** Presses "Sync now" on each device in turn, until a whole round changes no queue. */
  async settleSync(): Promise<void> {
    for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUND_COUNT; roundIndex += 1) {
      let hasQueueChanged = false;
      for (const device of Object.values(this.devices)) {
        const client = await device.openClient();
        const listOpStates = (): string[] => selectOps(client.state).map(({ id, state }) => `${id} ${state}`);
        const previousOpStates = listOpStates();
        const outcome = await client.session.sync.syncNow();
        if (outcome !== 'completed') {
          const cause = device.services.diagnostics.errors.at(-1);
          throw new Error(`A cycle without faults had outcome (${outcome})`, { cause });
        }
        hasQueueChanged ||= !isDeepStrictEqual(listOpStates(), previousOpStates);
      }
      if (!hasQueueChanged) return;
    }
    throw new Error(`Sync did not settle in MAX_SETTLING_ROUND_COUNT (${MAX_SETTLING_ROUND_COUNT}) rounds`);
  }
}
