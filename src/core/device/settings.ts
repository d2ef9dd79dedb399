import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import { DEFAULT_SETTINGS } from '../../config/defaults';
import type { Settings } from '../model/records';
import type { SettingsStore } from '../storage/repositories';

const KEY = 'settings';
const storage = createAsyncStorage('settings');
// The native modules run each call as a task of its own, in no promised order.
const inTurn = pLimit(1);

export const settings: SettingsStore = {
  async load() {
    const stored: Partial<Settings> = JSON.parse((await inTurn(() => storage.getItem(KEY))) ?? '{}');
    return { ...DEFAULT_SETTINGS, ...stored, defaults: { ...DEFAULT_SETTINGS.defaults, ...stored.defaults } };
  },
  save: latest => inTurn(() => storage.setItem(KEY, JSON.stringify(latest))),
};
