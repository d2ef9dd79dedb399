import { collimationOf, staffReading } from '../../../core/foundation/settingOut';
import { formatMetres, type Mm } from '../../../core/model/units';
import { selectRun } from '../../../core/store/selectors';
import type { Fact } from '../../ui/Facts';
import { useAppSelector } from '../shared/hooks';

export const useCollimation = (): Mm | null => useAppSelector(state => collimationOf(selectRun(state).staff));

/** The staff reading on each named level. None until the level is set up. */
export function staffFacts(collimation: Mm | null, levels: [name: string, level: Mm][]): Fact[] {
  if (collimation === null) return [];
  return levels.map(([name, level]) => {
    const { reading, flag } = staffReading(collimation, level);
    return { name: `Staff on ${name}`, value: formatMetres(reading), flag };
  });
}
