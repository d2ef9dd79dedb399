import { selectJob, selectResult } from '../../../core/store/selectors';
import { useVisibleSelector } from './hooks';

/** The progress of the open run's calculation, in words. Null when there is none under way. */
export function useSolvingStatus(): string | null {
  const fault = useVisibleSelector(state => state.solved.fault);
  const progress = useVisibleSelector(state =>
    selectJob(state) && !selectResult(state) ? state.solved.progress : null,
  );
  if (fault && progress !== null) throw fault;
  return progress === null ? null : `Calculating ${progress} %`;
}
