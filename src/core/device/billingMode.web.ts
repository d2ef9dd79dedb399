import { STAND_IN_MODES, type StandInMode } from '../billing/standIn';

/** Set in the page's address, as in `?billing=cancel`. */
export function billingMode(): StandInMode {
  const asked = new URLSearchParams(location.search).get('billing');
  return STAND_IN_MODES.find(mode => mode === asked) ?? 'succeed';
}
