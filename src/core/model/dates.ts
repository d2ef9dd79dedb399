import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import type { IsoDate } from './records';

export const formatDate = (date: IsoDate): string => format(date, 'd MMM yyyy');
export const formatMoment = (date: IsoDate): string => format(date, 'd MMM yyyy, HH:mm');
export const formatRecent = (date: IsoDate): string =>
  isToday(date) ? `today, ${format(date, 'HH:mm')}` : formatMoment(date);
