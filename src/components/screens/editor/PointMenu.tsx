import { deletePoint, insertPointAfter, toggleCorner } from '../../../core/store/actions/points';
import { indexOfRow, selectRows } from '../../../core/store/selectors';
import { Menu } from '../../ui/Sheet';
import { useAppDispatch, useAppSelector } from '../shared/hooks';

export function PointMenu({ id, onClose }: { id: string; onClose(): void }) {
  const dispatch = useAppDispatch();
  const index = useAppSelector(state => indexOfRow(state, id));
  const corner = useAppSelector(state => selectRows(state)[index]?.corner);
  return (
    <Menu
      title={`Point ${index + 1}`}
      onClose={onClose}
      items={[
        { label: 'Insert a point after', icon: 'add', onPress: () => dispatch(insertPointAfter(id)) },
        {
          label: corner ? 'Untick as a corner' : 'Tick as a corner',
          icon: 'corner',
          onPress: () => dispatch(toggleCorner(id)),
        },
        { label: 'Delete point', icon: 'delete', destroys: true, onPress: () => dispatch(deletePoint(id)) },
      ]}
    />
  );
}
