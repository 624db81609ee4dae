import { hasRole, type Actor } from '@/domain/entities/user';
import { canReadProcess, isClosed, isParticipant, type Process } from '@/domain/processes/process';

/** Closed processes that a device holds with their answers, attachments and thread. */
export const FULL_CLOSED_PROCESS_COUNT = 200;
/** Closed processes whose documents a manager's device holds. */
export const LISTED_CLOSED_PROCESS_COUNT = 2000;

export interface RetentionPlan {
  /** Processes whose document stays on the device. */
  documentIds: Set<string>;
  /** Processes whose answers, attachments and context are kept current. */
  formIds: Set<string>;
  /** Processes whose thread is kept current. */
  threadIds: Set<string>;
}

function limitClosedProcesses(processes: Process[], closedCount: number): Process[] {
  const closedProcesses = processes
    .filter(isClosed)
    .sort((first, second) => (second.closedAt ?? 0) - (first.closedAt ?? 0));
  return [...processes.filter((process) => !isClosed(process)), ...closedProcesses.slice(0, closedCount)];
}

function collectIds(processes: Process[]): Set<string> {
  return new Set(processes.map(({ id }) => id));
}

export function planRetention(serverProcesses: readonly Process[], user: Actor): RetentionPlan {
  const processes = serverProcesses.filter((process) => !process.deleted && canReadProcess(process, user));
  const assignedProcesses = limitClosedProcesses(
    processes.filter(({ assigneeId }) => assigneeId === user.id),
    FULL_CLOSED_PROCESS_COUNT,
  );
  const threadProcesses = limitClosedProcesses(
    processes.filter((process) => process.messageAuthorIds.length > 0 && isParticipant(process, user.id)),
    FULL_CLOSED_PROCESS_COUNT,
  );
  const listedProcesses = hasRole(user, 'manager')
    ? limitClosedProcesses(processes, LISTED_CLOSED_PROCESS_COUNT)
    : [];
  const submittedProcesses = processes.filter(({ status }) => status === 'submitted');
  return {
    documentIds: collectIds([...assignedProcesses, ...threadProcesses, ...listedProcesses]),
    // The photos of a thread are attachments of its process.
    formIds: collectIds([...assignedProcesses, ...threadProcesses, ...submittedProcesses]),
    threadIds: collectIds(threadProcesses),
  };
}
