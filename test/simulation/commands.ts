import fc from 'fast-check';

import type { Attachment } from '@/domain/entities/attachment';
import { scheduleSettingsSchema } from '@/domain/entities/schedule';
import type { ProcessChange } from '@/domain/processes/events';
import { setDefectStatus } from '@/features/defects/defectThunks';
import { startRound } from '@/features/rounds/roundThunks';
import { removeFormAttachment } from '@/redux/attachmentThunks';
import { changeProcess, saveAnswers, submitProcess } from '@/redux/processThunks';
import {
  selectEditRefusal,
  selectFormValues,
  selectProcess,
  selectProcessAggregate,
} from '@/redux/selectors/processes';
import { selectChildRows, selectDefects, selectRow, selectSchedules } from '@/redux/selectors/rows';

import { addPhoto, enqueueMessage, enqueueTimeEntry, NO_GPS_FIX } from '../support/clientActions';
import { createImageBytes } from '../support/sampleFiles';
import type { TestClient } from '../support/testClient';
import type { Change, DeviceName, Simulation, Step } from './Simulation';

const WORKER_DEVICES: DeviceName[] = ['workerPhone', 'workerTablet'];
const MANAGER_DEVICES: DeviceName[] = ['managerPhone'];
export const ALL_DEVICES = [...WORKER_DEVICES, ...MANAGER_DEVICES];

interface CommandContext {
  simulation: Simulation;
  deviceName: DeviceName;
  client: TestClient;
  processId: string;
  recordChange: (change: Change) => Promise<void>;
}

interface Command {
  /** Relative frequency. */
  weight: number;
  deviceNames: DeviceName[];
  run: (context: CommandContext) => unknown;
}

function listPhotos({ client, processId }: CommandContext): Attachment[] {
  return selectChildRows(client.state, 'attachments', processId).filter(({ isDetached }) => !isDetached);
}

async function editAnswer(context: CommandContext, key: 'notes' | 'count'): Promise<void> {
  const { simulation, client, processId, recordChange } = context;
  const changeIndex = simulation.changes.length;
  const overwrittenValue = selectFormValues(client.state, processId)[key];
  client.dispatch(saveAnswers(processId, { [key]: key === 'count' ? changeIndex : `Note ${changeIndex}` }));
  const answer = selectRow(client.state, 'fieldValues', key, processId);
  if (!answer) throw new Error(`key (${key}) has no answer after its edit`);
  await recordChange({ type: 'answer', answer, overwrittenValue });
}

async function takePhoto({ client, processId, recordChange }: CommandContext): Promise<void> {
  const bytes = createImageBytes('jpg');
  await recordChange({ type: 'photo', attachment: await addPhoto(client, processId, bytes), bytes });
}

async function deletePhoto(context: CommandContext): Promise<void> {
  const { client, processId, recordChange } = context;
  const photo = listPhotos(context).at(-1);
  if (!photo || selectEditRefusal(client.state, processId)) return;
  await Promise.all([
    client.dispatch(removeFormAttachment(photo)),
    recordChange({ type: 'photoDeletion', attachmentId: photo.id }),
  ]);
}

async function sendMessage({ client, processId, recordChange }: CommandContext): Promise<void> {
  if (!selectProcess(client.state, processId)) return;
  await recordChange({ type: 'row', table: 'messages', rowId: enqueueMessage(client, processId).id });
}

function recordTime({ client, processId, recordChange }: CommandContext): Promise<void> {
  return recordChange({ type: 'row', table: 'timeEntries', rowId: enqueueTimeEntry(client, processId).id });
}

async function startOnDemandRound({ client, recordChange }: CommandContext): Promise<void> {
  const [schedule] = selectSchedules(client.state);
  if (!schedule || schedule.isPaused) return;
  await recordChange({ type: 'round', roundId: client.dispatch(startRound(schedule, 1)) });
}

async function pauseOrResumeSchedule({ client }: CommandContext): Promise<void> {
  const [schedule] = selectSchedules(client.state);
  if (!schedule) return;
  const settings = { ...scheduleSettingsSchema.parse(schedule), isPaused: !schedule.isPaused };
  await client.device.commands.execute('saveSchedule', { scheduleId: schedule.id, settings });
}

async function markDefectFixed({ client, recordChange }: CommandContext): Promise<void> {
  const [defect] = selectDefects(client.state);
  if (defect?.status !== 'open') return;
  client.dispatch(setDefectStatus(defect, 'fixed'));
  await recordChange({ type: 'defectFix', defectId: defect.id });
}

function recordStatusChange(
  { client, processId, recordChange }: CommandContext,
  submittedPhotos: Attachment[],
): Promise<void> {
  const opId = selectProcessAggregate(client.state, processId).ops.at(-1)?.id ?? '';
  return recordChange({ type: 'status', opId, submittedPhotoIds: submittedPhotos.map(({ id }) => id) });
}

function submitForm(context: CommandContext): Promise<void> {
  context.client.dispatch(submitProcess(context.processId, NO_GPS_FIX));
  return recordStatusChange(context, listPhotos(context));
}

function createManagerCommand(
  weight: number,
  createChange: (
    simulation: Simulation,
    expectedSubmissionCount: number,
  ) => Exclude<ProcessChange, { type: 'submit' }>,
): Command {
  function run(context: CommandContext): Promise<void> {
    const { simulation, client, processId } = context;
    const submissionCount = selectProcess(client.state, processId)?.submissionCount ?? 0;
    client.dispatch(changeProcess(processId, createChange(simulation, submissionCount)));
    return recordStatusChange(context, []);
  }
  return { weight, deviceNames: MANAGER_DEVICES, run };
}

const COMMANDS: Record<string, Command> = {
  editNotes: { weight: 14, deviceNames: WORKER_DEVICES, run: (context) => editAnswer(context, 'notes') },
  editCount: { weight: 4, deviceNames: WORKER_DEVICES, run: (context) => editAnswer(context, 'count') },
  addPhoto: { weight: 8, deviceNames: WORKER_DEVICES, run: takePhoto },
  deletePhoto: { weight: 6, deviceNames: WORKER_DEVICES, run: deletePhoto },
  sendMessage: { weight: 4, deviceNames: ALL_DEVICES, run: sendMessage },
  recordTime: { weight: 3, deviceNames: WORKER_DEVICES, run: recordTime },
  submit: { weight: 7, deviceNames: WORKER_DEVICES, run: submitForm },
  return: createManagerCommand(10, (_, expectedSubmissionCount) => ({
    type: 'return',
    expectedSubmissionCount,
    comment: 'Check again',
  })),
  approve: createManagerCommand(4, (_, expectedSubmissionCount) => ({
    type: 'approve',
    expectedSubmissionCount,
  })),
  cancel: createManagerCommand(1, () => ({ type: 'cancel', comment: '' })),
  reassign: createManagerCommand(2, ({ seeded }) => ({
    type: 'assign',
    assigneeId: seeded.users.secondWorker.id,
  })),
  assignBack: createManagerCommand(6, ({ seeded }) => ({
    type: 'assign',
    assigneeId: seeded.users.worker.id,
  })),
  startRound: { weight: 3, deviceNames: WORKER_DEVICES, run: startOnDemandRound },
  pauseOrResumeSchedule: { weight: 2, deviceNames: MANAGER_DEVICES, run: pauseOrResumeSchedule },
  markDefectFixed: { weight: 1, deviceNames: MANAGER_DEVICES, run: markDefectFixed },
  // The next step on the device signs in again.
  signOut: {
    weight: 4,
    deviceNames: ALL_DEVICES,
    run: ({ simulation, deviceName }) => simulation.devices[deviceName].signOut(),
  },
};

const SYNC_MODES = ['without sync', 'then sync', 'between two syncs'] as const;

function createStep(
  name: string,
  command: Command,
  deviceName: DeviceName,
  syncMode: (typeof SYNC_MODES)[number],
): Step {
  async function run(simulation: Simulation): Promise<void> {
    const device = simulation.devices[deviceName];
    if (syncMode === 'between two syncs') await device.runCycle();
    const client = await device.openClient();
    await command.run({
      simulation,
      deviceName,
      client,
      processId: simulation.seeded.process.id,
      recordChange: (change) => simulation.recordChange(deviceName, client, change),
    });
    if (syncMode !== 'without sync') await device.runCycle();
  }
  return { run, toString: () => `${deviceName}: ${name}, ${syncMode}` };
}

export const commandArbitrary = fc.oneof(
  ...Object.entries(COMMANDS).map(([name, command]) => ({
    weight: command.weight,
    arbitrary: fc
      .tuple(fc.constantFrom(...command.deviceNames), fc.constantFrom(...SYNC_MODES))
      .map(([deviceName, syncMode]) => createStep(name, command, deviceName, syncMode)),
  })),
);
