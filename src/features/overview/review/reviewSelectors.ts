import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { listDefectChecks } from '@/domain/defects/defectChecks';
import { listFormDefects } from '@/domain/forms/formDefects';
import { isImpreciseLocation, listFormWarnings, type FormWarning } from '@/domain/forms/formWarnings';
import type { GpsResult } from '@/domain/forms/gps';
import type { FormSchema } from '@/domain/forms/schema';
import type { FormValues } from '@/domain/forms/values';
import { listKeyAnswers, type KeyAnswer } from '@/domain/overview/keyAnswers';
import type { Process } from '@/domain/processes/process';
import type { RootState } from '@/redux/rootReducer';
import {
  selectContentState,
  selectFormValues,
  selectLocalCopyReason,
  selectProcesses,
  selectTemplateOf,
} from '@/redux/selectors/processes';

const MAX_CHOICE_COUNT = 3;
const EMPTY_SCHEMA: FormSchema = { sections: [] };

export interface ReviewItem {
  process: Process;
  /** Why the process cannot be approved without opening it. */
  blocker: 'local_copy' | 'outdated' | 'defects' | null;
  /** Includes the answers about earlier defects, because approval can close those. */
  defectCount: number;
  warnings: FormWarning[];
  impreciseSubmitGps: GpsResult | null;
  /** The first required choices, which show an exception such as "Not possible". */
  choices: KeyAnswer[];
}

/** The oldest submission first. */
export const selectSubmittedProcesses = createSelector([selectProcesses], (processes) =>
  processes
    .filter(({ status }) => status === 'submitted')
    .sort((first, second) => (first.submittedAt ?? 0) - (second.submittedAt ?? 0)),
);

const createReviewItem = weakMapMemoize(
  (
    process: Process,
    schema: FormSchema,
    values: FormValues,
    contentBlocker: ReviewItem['blocker'],
  ): ReviewItem => {
    const defectCount = listFormDefects(schema, values).length + listDefectChecks(values).length;
    const submitGps = process.history.findLast((event) => event.type === 'submit')?.gps;
    return {
      process,
      blocker: contentBlocker ?? (defectCount > 0 ? 'defects' : null),
      defectCount,
      warnings: listFormWarnings(schema, values),
      impreciseSubmitGps: submitGps && isImpreciseLocation(submitGps) ? submitGps : null,
      choices: listKeyAnswers(schema, values)
        .filter(({ field }) => field.required && (field.type === 'single_choice' || field.type === 'yes_no'))
        .slice(0, MAX_CHOICE_COUNT),
    };
  },
);

export function selectReviewItem(state: RootState, process: Process): ReviewItem {
  const template = selectTemplateOf(state, process);
  const values = selectFormValues(state, process.id);
  // EMPTY_SCHEMA hides answers that may differ from the submitted ones.
  if (selectLocalCopyReason(state, process.id))
    return createReviewItem(process, EMPTY_SCHEMA, values, 'local_copy');
  if (!template || selectContentState(state, process.id) !== 'current')
    return createReviewItem(process, EMPTY_SCHEMA, values, 'outdated');
  return createReviewItem(process, template.schema, values, null);
}

/** The items are memoized and the array is not, so compare results with `shallowEqual`. */
export function selectReviewItems(state: RootState): ReviewItem[] {
  return selectSubmittedProcesses(state).map((process) => selectReviewItem(state, process));
}
