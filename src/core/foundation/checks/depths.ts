// A depth is shown rounded towards its limit's wrong side, so that a failure never reads as the limit itself.
import { DEEP_TRENCH, FROST_DEPTH, SOURCES } from '../../../config/rules';
import { atChainage, inMetres } from '../../model/words';
import type { Sounding } from '../soundings';
import { judge, type Built } from './judge';

const shallowest = (sounding: Sounding) => inMetres(Math.floor(sounding.shallowest));
const deepest = (sounding: Sounding) => inMetres(Math.ceil(sounding.deepest));

export const checkCover = ({ job, soundings }: Built) =>
  judge({
    id: 'cover',
    name: 'Cover',
    source: 'The run’s minimum depth',
    severity: 'danger',
    items: soundings,
    excess: sounding => job.minDepth - sounding.shallowest,
    at: sounding => sounding.shallowestAt,
    finding: sounding => `Shallowest ${shallowest(sounding)}, minimum ${inMetres(job.minDepth)}`,
    warning: sounding => `Cover below minimum at ${atChainage(sounding.shallowestAt)}`,
  });

export const checkFrost = ({ soundings }: Built) =>
  judge({
    id: 'frost',
    name: 'Frost',
    source: SOURCES.frost,
    severity: 'caution',
    items: soundings,
    byStretch: true,
    excess: sounding => FROST_DEPTH - sounding.shallowest,
    at: sounding => sounding.shallowestAt,
    finding: sounding => `Shallowest ${shallowest(sounding)}, minimum ${inMetres(FROST_DEPTH)}`,
    warning: sounding =>
      `Frost risk at ${atChainage(sounding.shallowestAt)}: ${shallowest(sounding)} deep, less than ${inMetres(FROST_DEPTH)}`,
  });

export const checkDeepTrench = ({ soundings }: Built) =>
  judge({
    id: 'deepTrench',
    name: 'Deep trench',
    source: SOURCES.deepTrench,
    severity: 'caution',
    items: soundings,
    byStretch: true,
    excess: sounding => sounding.deepest - DEEP_TRENCH,
    at: sounding => sounding.deepestAt,
    finding: sounding => `Deepest ${deepest(sounding)}, limit ${inMetres(DEEP_TRENCH)}`,
    warning: sounding =>
      `Deep trench at ${atChainage(sounding.deepestAt)}: ${deepest(sounding)} deep. Past ${inMetres(DEEP_TRENCH)} it needs an engineer’s design`,
  });
