import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { haveEqualItems } from '@/domain/collections';
import type { Attachment } from '@/domain/entities/attachment';
import type { Meter } from '@/domain/entities/meter';
import type { ProcessContext } from '@/domain/entities/processContext';
import type { TemplateContent } from '@/domain/entities/template';
import { isSameLayout, resolveForm } from '@/domain/forms/resolveForm';
import type { ValidationCode } from '@/domain/forms/validateAnswer';
import { validateForm } from '@/domain/forms/validateForm';
import type { FormValue, FormValues } from '@/domain/forms/values';
import type { RootState } from '@/redux/rootReducer';
import { selectMeters, selectProcess, selectProcessContext } from '@/redux/selectors/processes';
import { selectChildRows } from '@/redux/selectors/rows';

import { listCardProgress, type CardProgress } from './formProgress';
import { listDefectCheckRows, listSectionRows, type FormRow } from './formRows';

/** Where a form reads and writes its answers. Memoize it: a new object renders every row again. */
export interface FormSource {
  template: TemplateContent;
  /** Null for a form without a process, such as a template preview. It cannot hold photos or signatures. */
  processId: string | null;
  isReadOnly: boolean;
  selectValues: (state: RootState) => FormValues;
  saveValues: (values: Record<string, FormValue>) => void;
}

export interface FormSnapshot {
  values: FormValues;
  meters: readonly Meter[];
  context: ProcessContext | undefined;
  errors: ReadonlyMap<string, ValidationCode>;
  /** `rows` and `progress` keep their reference while their content is unchanged. */
  rows: readonly FormRow[];
  progress: readonly CardProgress[];
}

const NO_ROWS: readonly never[] = [];

function haveShallowEqualItems(first: readonly object[], second: readonly object[]): boolean {
  return haveEqualItems(first, second, shallowEqual);
}

/** The snapshot is derived once per change, and each row subscribes to its own part of it. */
export function createSnapshotSelector({
  template,
  processId,
  selectValues,
}: FormSource): (state: RootState) => FormSnapshot {
  const { schema, isGpsRequired } = template;
  const rowGetters = schema.sections.map(() => lruMemoize(listSectionRows, isSameLayout));
  const getCheckRows = lruMemoize(listDefectCheckRows, { resultEqualityCheck: haveShallowEqualItems });
  const concatenateRows = lruMemoize((checkRows: FormRow[], ...sectionRows: FormRow[][]) =>
    checkRows.concat(...sectionRows),
  );
  const getProgress = lruMemoize(listCardProgress, { resultEqualityCheck: haveShallowEqualItems });
  const getSnapshot = lruMemoize(
    (
      values: FormValues,
      attachments: readonly Attachment[],
      meters: readonly Meter[],
      context?: ProcessContext,
    ) => {
      const sections = resolveForm(schema, values);
      const rows = concatenateRows(
        getCheckRows(values, context?.openDefects),
        ...sections.map((section, sectionIndex) => rowGetters[sectionIndex]?.(section) ?? []),
      );
      const errors = new Map(
        validateForm(schema, values, { attachments, meters, isGpsRequired, sections }).map(
          ({ key, code }) => [key, code],
        ),
      );
      return { values, meters, context, errors, rows, progress: getProgress(rows, errors) };
    },
  );
  return lruMemoize((state: RootState) => {
    const process = processId ? selectProcess(state, processId) : undefined;
    if (!process) return getSnapshot(selectValues(state), NO_ROWS, NO_ROWS);
    return getSnapshot(
      selectValues(state),
      selectChildRows(state, 'attachments', process.id),
      selectMeters(state, process),
      selectProcessContext(state, process.id),
    );
  });
}
