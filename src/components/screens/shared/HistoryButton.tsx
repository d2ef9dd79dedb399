import { redo, undo } from '../../../core/store/actions/history';
import { selectCanRedo, selectCanUndo } from '../../../core/store/selectors';
import { IconButton } from '../../ui/Button';
import { useAppDispatch, useAppSelector } from './hooks';

export const HISTORY = {
  undo: { label: 'Undo', act: undo(), isPossible: selectCanUndo },
  redo: { label: 'Redo', act: redo(), isPossible: selectCanRedo },
};

export function HistoryButton({ way }: { way: keyof typeof HISTORY }) {
  const dispatch = useAppDispatch();
  const { label, act, isPossible } = HISTORY[way];
  return <IconButton icon={way} label={label} disabled={!useAppSelector(isPossible)} onPress={() => dispatch(act)} />;
}
