import { selectOpenProject, selectRun } from '../../../core/store/selectors';
import { useAppSelector } from './hooks';

export function useRunHeading() {
  const title = useAppSelector(state => selectRun(state).name);
  const subtitle = useAppSelector(state => selectOpenProject(state)?.name ?? 'Changes are not saved');
  return { title, subtitle };
}
