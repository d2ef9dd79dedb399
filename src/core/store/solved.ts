// The layouts calculated so far for one job, before the user's edits.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Result } from '../foundation/types';
import type { Job } from '../model/job';
import type { LayoutKind } from '../model/records';

export interface Solved {
  job: Job | null;
  results: Partial<Record<LayoutKind, Result>>;
  /** Of the chosen layout, in per cent. */
  progress: number;
  /** A fault in the calculation, kept so that the screen can show it instead of waiting for ever. */
  fault: unknown;
}

export const solvingBegan = createAction<Job>('solved/began');
export const solvingProgressed = createAction<number>('solved/progressed');
export const layoutSolved = createAction<Result>('solved/layout');
export const solvingFailed = createAction<unknown>('solved/failed');

const nothing: Solved = { job: null, results: {}, progress: 0, fault: null };

// A plain reducer, because a slice would walk and freeze every step of a result.
export function solvedReducer(state = nothing, action: UnknownAction): Solved {
  if (solvingBegan.match(action)) return { ...nothing, job: action.payload };
  if (solvingProgressed.match(action)) return { ...state, progress: action.payload };
  if (solvingFailed.match(action)) return { ...state, fault: action.payload };
  if (!layoutSolved.match(action)) return state;
  return { ...state, progress: 0, results: { ...state.results, [action.payload.layoutKind]: action.payload } };
}
