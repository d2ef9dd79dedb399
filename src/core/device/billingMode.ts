import type { StandInMode } from '../billing/standIn';

export const billingMode = (): StandInMode => 'succeed';
