import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { withEdits } from '../foundation/calculate';
import { stepId } from '../foundation/edits';
import { stepBeside, stepIndexAt } from '../foundation/lookup';
import { canBuild } from '../ground/parameters';
import { readJob } from '../ground/readJob';
import { resolveGround } from '../ground/resolve';
import type { Rows } from '../ground/rowEdits';
import type { Run } from '../model/records';
import type { Draft } from './draft';
import type { State } from './state';

// Only the latest value is kept. The default cache would hold a whole result for every entry in the undo history.
const derive = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize }).withTypes<State>();

const keepIfSame = { memoizeOptions: { resultEqualityCheck: isEqual } };

/** Only the screens of an open run ask for it. */
export const selectDraft = (state: State): Draft => state.draft.present!;
export const selectRun = (state: State) => selectDraft(state).run;
export const selectRows = (state: State) => selectDraft(state).rows;
export const selectCanUndo = (state: State) => state.draft.past.length > 0;
export const selectCanRedo = (state: State) => state.draft.future.length > 0;

export const selectProject = (state: State, id: string) => state.library.projects.find(project => project.id === id);
/** False for the worked example, and for a run that has been deleted. */
export const isKept = (state: State, { id, projectId }: Run): boolean =>
  state.library.runs[projectId]?.some(run => run.id === id) ?? false;
/** The worked example belongs to no project. */
export const selectOpenProject = (state: State) => selectProject(state, selectRun(state).projectId);

// Nearly every search is for the row in hand, which typing leaves where it was last found.
let lastFound = 0;
const findRow = lruMemoize((rows: Rows, id: string) => {
  if (rows[lastFound]?.id !== id) lastFound = rows.findIndex(row => row.id === id);
  return lastFound;
});

/** -1 where no row has the id. */
export const indexOfRow = (state: State, id?: string): number => (id ? findRow(selectRows(state), id) : -1);
export const selectIndexInHand = (state: State) => indexOfRow(state, state.hand.cell?.rowId);
export const selectGround = derive([selectRows], resolveGround);

/** Leaves out all that the solver does not read, so that a nudge or a new name keeps the same job. */
const selectJobInput = derive(
  [selectRun],
  ({ datumMode, datumLevel, minDepth, thickness, width, wastagePct, maxStep, closed, marks }) => ({
    datumMode,
    datumLevel,
    minDepth,
    thickness,
    width,
    wastagePct,
    maxStep,
    closed,
    marks,
  }),
  keepIfSame,
);

/** Text that changes no value, such as a tidied number or a blank row, keeps the job and so its layouts. */
const selectReadingForAnyLayout = derive(
  [selectJobInput, selectRows, selectGround],
  (input, rows, ground) => readJob({ ...input, layout: 'follow' }, rows, ground),
  keepIfSame,
);

export const selectLayoutKind = (state: State) => selectRun(state).layout;

const selectJobReading = derive(
  [selectReadingForAnyLayout, selectLayoutKind, selectJobInput, selectRows, selectGround],
  (reading, layout, input, rows, ground) =>
    reading.job && canBuild(layout, reading.job.maxStep) ? reading : readJob({ ...input, layout }, rows, ground),
);

export const selectJob = (state: State) => selectJobReading(state).job;
export const selectProblem = (state: State) => selectJobReading(state).problem;

const NONE_SOLVED: State['solved']['results'] = {};

/** Never those of older input. */
export const selectOptimalResults = (state: State) =>
  state.solved.job === selectJob(state) ? state.solved.results : NONE_SOLVED;

export const selectEdits = derive(
  [selectRun],
  ({ nudgeOffset, removedStepIds }) => ({ nudgeOffset, removedStepIds }),
  keepIfSame,
);

/** Null while the input is invalid, or is still being solved. */
export const selectResult = derive(
  [state => selectOptimalResults(state)[selectLayoutKind(state)], selectEdits],
  (optimal, edits) => (optimal ? withEdits(optimal, edits) : null),
);

export const selectSelection = (state: State) => state.view.selection;

export function selectIsRemovalSelected(state: State): boolean {
  const selection = selectSelection(state);
  const removed = selectResult(state)?.edits.removedStepIds ?? [];
  return selection?.kind === 'step' && removed.includes(stepId(selection.chainage));
}

/** The nearest step after the selection (1), or before it (-1). */
export const selectStepBeside = (state: State, way: 1 | -1) =>
  stepBeside(selectResult(state)?.steps ?? [], selectSelection(state)?.chainage ?? -1, way);

/** The index of the selected step, or -1. */
export const selectSelectedStep = derive([selectResult, selectSelection], (result, selection) =>
  result && selection?.kind === 'step' ? stepIndexAt(result.steps, selection.chainage) : -1,
);
