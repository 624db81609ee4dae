import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Meter } from '@/domain/entities/meter';
import { PROCESS_CONTEXT_ID, type ProcessContext } from '@/domain/entities/processContext';
import { getTemplateVersionId, type FormTemplate } from '@/domain/entities/template';
import { validateForm, type ValidationError } from '@/domain/forms/validateForm';
import { toFormValues, type FormValues } from '@/domain/forms/values';
import { joinLabels } from '@/domain/joinLabels';
import { createInstanceValues, type PreviousCondition } from '@/domain/previousCondition/previousCondition';
import type { Process } from '@/domain/processes/process';
import { getEditRefusal, type EditRefusal } from '@/domain/processes/transitions';

import { getAggregate, type Aggregate } from '../database/aggregate';
import { getRow } from '../database/applyOps';
import type { RootState } from '../rootReducer';
import { createAggregateSelector, selectChildRows, selectRow } from './rows';
import { selectCurrentUser } from './session';

export function selectProcessAggregate(state: RootState, processId: string): Aggregate {
  return getAggregate(state.database, { kind: 'process', key: processId });
}

/** Returns why the server no longer accepts the unsent answers of `aggregate`, or null if it has none. */
function getLocalCopyReason(aggregate: Aggregate): EditRefusal | null {
  return (aggregate.ops.find(({ state }) => state === 'rejected')?.lastError ?? null) as EditRefusal | null;
}

/** A deleted or reassigned process stays visible while it has a local copy or an unread refusal. */
function getVisibleProcess(aggregate: Aggregate, processId: string): Process | undefined {
  const process = getRow(aggregate, 'processes', processId);
  if (!process?.deleted && !aggregate.isAccessRevoked) return process;
  return aggregate.refusedOp || getLocalCopyReason(aggregate) ? process : undefined;
}

export function selectProcess(state: RootState, processId: string): Process | undefined {
  return getVisibleProcess(selectProcessAggregate(state, processId), processId);
}

export const selectProcesses = createAggregateSelector('process', (aggregate, processId) => {
  const process = getVisibleProcess(aggregate, processId);
  return process ? [process] : [];
});

export function selectTemplateOf(state: RootState, process: Process | undefined): FormTemplate | undefined {
  return (
    process &&
    selectRow(state, 'templates', getTemplateVersionId(process.templateId, process.templateVersion))
  );
}

export function selectLocalCopyReason(state: RootState, processId: string): EditRefusal | null {
  return getLocalCopyReason(selectProcessAggregate(state, processId));
}

/** Returns why the current user cannot edit the answers, or null if they can. */
export function selectEditRefusal(state: RootState, processId: string): EditRefusal | null {
  if (selectProcessAggregate(state, processId).isAccessRevoked) return 'reassigned';
  const process = selectProcess(state, processId);
  if (!process) return 'closed';
  return getEditRefusal(process, selectCurrentUser(state).id) ?? selectLocalCopyReason(state, processId);
}

/** `outdated` content predates the last change of the process; `missing` content was never pulled in full. */
export function selectContentState(state: RootState, processId: string): 'current' | 'outdated' | 'missing' {
  const { rows, contentSyncedAt } = selectProcessAggregate(state, processId);
  const serverProcess = rows.processes?.[processId];
  if (!serverProcess || contentSyncedAt === serverProcess.syncedAt) return 'current';
  return contentSyncedAt === undefined && serverProcess.startedAt !== null ? 'missing' : 'outdated';
}

export function selectProcessContext(state: RootState, processId: string): ProcessContext | undefined {
  return selectRow(state, 'context', PROCESS_CONTEXT_ID, processId);
}

/** Until a process starts, its form shows the section instances of this condition. Starting stores them. */
export function selectInitialCondition(state: RootState, processId: string): PreviousCondition | undefined {
  const condition = selectProcessContext(state, processId)?.previousCondition;
  return condition && selectProcess(state, processId)?.startedAt === null ? condition : undefined;
}

const getFormValues = weakMapMemoize(toFormValues);
const addInitialInstances = weakMapMemoize(
  (values: FormValues, condition: PreviousCondition): FormValues => ({
    ...createInstanceValues(condition),
    ...values,
  }),
);

export function selectFormValues(state: RootState, processId: string): FormValues {
  const values = getFormValues(selectChildRows(state, 'fieldValues', processId));
  const condition = selectInitialCondition(state, processId);
  return condition ? addInitialInstances(values, condition) : values;
}

const filterMetersByUnit = weakMapMemoize((meters: readonly Meter[], unitId: string | null) =>
  meters.filter((meter) => meter.unitId === unitId),
);

/** Returns the meters of a unit, or those of the whole property if `unitId` is null. */
export function selectMeters(
  state: RootState,
  { propertyId, unitId }: Pick<Process, 'propertyId' | 'unitId'>,
): readonly Meter[] {
  return filterMetersByUnit(selectChildRows(state, 'meters', propertyId), unitId);
}

/** Validates the form as the server will on Submit. Not memoized. */
export function selectValidationErrors(state: RootState, processId: string): ValidationError[] {
  const process = selectProcess(state, processId);
  const template = selectTemplateOf(state, process);
  if (!process || !template) return [];
  return validateForm(template.schema, selectFormValues(state, processId), {
    attachments: selectChildRows(state, 'attachments', processId),
    meters: selectMeters(state, process),
    isGpsRequired: template.isGpsRequired,
  });
}

export const selectLocalCopyIds = createAggregateSelector('process', (aggregate, processId) =>
  getLocalCopyReason(aggregate) ? [processId] : [],
);

/** Returns the street, followed by the unit's label if there is a unit. */
export function selectSiteLabel(
  state: RootState,
  { propertyId, unitId }: Pick<Process, 'propertyId' | 'unitId'>,
): string {
  const labels = [
    selectRow(state, 'properties', propertyId)?.street,
    selectRow(state, 'units', unitId, propertyId)?.label,
  ];
  return joinLabels(...labels);
}
