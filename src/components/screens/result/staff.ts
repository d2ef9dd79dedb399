import { collimationOf, staffReading } from '../../../core/foundation/settingOut';
import { formatMetres, type Mm } from '../../../core/model/units';
import { selectRun } from '../../../core/store/selectors';
import type { Fact } from '../../ui/Facts';
import { useAppSelector } from '../shared/hooks';

export const useCollimation = (): Mm | null => useAppSelector(state => collimationOf(selectRun(state).staff));

/** The staff readings on the trench bottom and on the concrete. None until the level is set up. */
export function staffFacts(collimation: Mm | null, bottom: Mm, top: Mm): Fact[] {
  if (collimation === null) return [];
  const fact = (name: string, level: Mm) => {
    const { reading, flag } = staffReading(collimation, level);
    return { name, value: formatMetres(reading), flag };
  };
  return [fact('Staff on bottom', bottom), fact('Staff on concrete', top)];
}
