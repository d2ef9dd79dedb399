// The user's projects as they stand in memory. Storage follows, through the outbox.
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Project, Report, Run } from '../model/records';
import type { CubicMetres, Mm } from '../model/units';

export interface RunFigures {
  length: Mm;
  steps: number;
  volumeNet: CubicMetres;
  volumeGross: CubicMetres;
  warnings: number;
}

export type RunSummary = RunFigures | { problem: string };

interface Library {
  /** The last edited first. */
  projects: Project[];
  /** By project, once it has been opened. */
  runs: Record<string, Run[] | undefined>;
  reports: Record<string, Report[] | undefined>;
  /** By run. An edit drops its run's summary. */
  summaries: Record<string, RunSummary | undefined>;
}

const empty: Library = { projects: [], runs: {}, reports: {}, summaries: {} };

const toTop = (projects: Project[], project: Project) => [project, ...projects.filter(({ id }) => id !== project.id)];

export const library = createSlice({
  name: 'library',
  initialState: empty,
  reducers: {
    projectsLoaded(state, { payload }: PayloadAction<Project[]>) {
      state.projects = payload;
    },
    projectChanged(state, { payload }: PayloadAction<Project>) {
      state.projects = toTop(state.projects, payload);
    },
    projectRemoved(state, { payload: id }: PayloadAction<string>) {
      state.projects = state.projects.filter(project => project.id !== id);
      delete state.runs[id];
      delete state.reports[id];
    },
    projectLoaded(state, { payload }: PayloadAction<{ id: string; runs: Run[]; reports: Report[] }>) {
      state.runs[payload.id] ??= payload.runs;
      state.reports[payload.id] ??= payload.reports;
    },
    runChanged(state, { payload: run }: PayloadAction<Run>) {
      // It runs with every keystroke, and searching a draft would wrap each run and project that it passed.
      const { runs, projects } = original(state)!;
      const siblings = runs[run.projectId]!;
      const index = siblings.findIndex(({ id }) => id === run.id);
      state.runs[run.projectId]![index < 0 ? siblings.length : index] = run;
      delete state.summaries[run.id];
      state.projects = toTop(projects, {
        ...projects.find(({ id }) => id === run.projectId)!,
        updatedAt: run.updatedAt,
      });
    },
    runRemoved(state, { payload: { id, projectId } }: PayloadAction<Run>) {
      state.runs[projectId] = state.runs[projectId]?.filter(run => run.id !== id);
      state.reports[projectId] = state.reports[projectId]?.filter(report => report.runId !== id);
    },
    runsSummarised(state, { payload }: PayloadAction<Record<string, RunSummary>>) {
      Object.assign(state.summaries, payload);
    },
    reportAdded(state, { payload }: PayloadAction<{ projectId: string; report: Report }>) {
      state.reports[payload.projectId]?.unshift(payload.report);
    },
    reportRemoved(state, { payload: { projectId, id } }: PayloadAction<{ projectId: string; id: string }>) {
      state.reports[projectId] = state.reports[projectId]?.filter(report => report.id !== id);
    },
  },
});
