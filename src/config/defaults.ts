import type { Parameters, Settings } from '../core/model/records';

export const DEFAULT_PARAMETERS: Parameters = {
  datumLevel: '0.000',
  minDepth: '1.000',
  thickness: '0.225',
  width: '0.600',
  wastagePct: '5',
  maxStep: null,
};

export const DEFAULT_SETTINGS: Settings = { defaults: DEFAULT_PARAMETERS, lastLayout: 'follow' };

/** Until the user sets it, the maximum step is the most whole courses within both this (mm) and the thickness. */
export const USUAL_MAX_STEP = 450;

export const USUAL_DEPTHS = ['0.750', '0.900', '1.000'];
export const USUAL_THICKNESSES = ['0.150', '0.225', '0.300', '0.450'];
