import { groupBy } from '../collections';
import type { Schedule } from '../entities/schedule';
import type { NewProcess, Process } from '../processes/process';
import { EDITABLE_STATUSES } from '../processes/transitions';

export interface RoundSite {
  roundId: string;
  propertyId: string;
  dueDate: string;
  templateVersion: number;
}

/** Describes the process of one site. Its ID is derived, so creating it twice cannot make a duplicate. */
export function describeSiteProcess(
  schedule: Schedule,
  { roundId, propertyId, dueDate, templateVersion }: RoundSite,
): { newProcess: NewProcess; fields: Pick<Process, 'round' | 'createdBy'> } {
  const { id: scheduleId, templateId, assigneeId, propertyIds, updatedBy } = schedule;
  return {
    newProcess: {
      id: `${roundId}_${propertyId}`,
      templateId,
      templateVersion,
      propertyId,
      unitId: null,
      assigneeId,
      dueDate,
      contactIds: [],
    },
    fields: {
      round: { scheduleId, roundId, siteIndex: propertyIds.indexOf(propertyId) },
      createdBy: updatedBy,
    },
  };
}

export function isSiteDone({ status }: Process): boolean {
  return status === 'submitted' || status === 'approved';
}

/** Groups the processes of rounds by `roundId`, each in site order. */
export function groupByRound(processes: readonly Process[]): Map<string | undefined, Process[]> {
  const sites = processes
    .filter(({ round }) => round !== null)
    .sort((first, second) => (first.round?.siteIndex ?? 0) - (second.round?.siteIndex ?? 0));
  return groupBy(sites, ({ round }) => round?.roundId);
}

/** Keeps one process per round: the least advanced, whose group the round is listed in. Keeps the order. */
export function collapseRounds(processes: readonly Process[]): Process[] {
  const representatives = [...groupByRound(processes).values()].flatMap(
    (sites) =>
      sites.find(({ status }) => status === 'draft' || EDITABLE_STATUSES.includes(status)) ??
      sites.find(({ status }) => status === 'submitted') ??
      sites.slice(0, 1),
  );
  const representativeSet = new Set(representatives);
  return processes.filter((process) => process.round === null || representativeSet.has(process));
}

/** A cancelled site does not count. */
export function getRoundProgress(sites: readonly Process[]): { doneCount: number; siteCount: number } {
  return {
    doneCount: sites.filter(isSiteDone).length,
    siteCount: sites.filter(({ status }) => status !== 'cancelled').length,
  };
}

export function canStartRound({ frequency, isPaused, assigneeId }: Schedule, userId: string): boolean {
  return frequency === 'on_demand' && !isPaused && assigneeId === userId;
}
