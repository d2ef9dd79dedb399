import uuid from 'react-native-uuid';
import type { IsoDate } from './records';

export const newId = (): string => uuid.v4();
export const now = (): IsoDate => new Date().toISOString();
