import { newId, now } from '../../model/identity';
import type { Report, Run } from '../../model/records';
import { library } from '../library';
import { isKept, selectProject, selectRun } from '../selectors';
import type { State, Thunk } from '../state';

const { reportAdded, reportRemoved } = library.actions;

const titleOf = (state: State, run: Run): string =>
  [selectProject(state, run.projectId)?.name, run.name].filter(Boolean).join(' - ');

export const shareReport =
  (html: string): Thunk<Promise<void>> =>
  (_dispatch, getState, { services }) =>
    services.reportFiles.share(html, titleOf(getState(), selectRun(getState())));

/** A failed render rejects before any record is made. */
export const saveReport =
  (html: string): Thunk<Promise<void>> =>
  async (dispatch, getState, { services, saver }) => {
    const run = selectRun(getState());
    const id = newId();
    const report = { id, runId: run.id, fileUri: await services.reportFiles.save(id, html), createdAt: now() };
    // The run can be deleted while a long report renders.
    if (!isKept(getState(), run)) return saver.removeReport(run, report);
    dispatch(reportAdded({ projectId: run.projectId, report }));
    saver.saveReport(run, report);
  };

export const shareSavedReport =
  (run: Run, report: Report): Thunk<Promise<void>> =>
  (_dispatch, getState, { services }) =>
    services.reportFiles.shareSaved(report.fileUri, titleOf(getState(), run));

export const deleteReport =
  (run: Run, report: Report): Thunk =>
  (dispatch, _getState, { saver }) => {
    dispatch(reportRemoved({ projectId: run.projectId, id: report.id }));
    saver.removeReport(run, report);
  };
