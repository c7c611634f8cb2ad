import { AppState } from 'react-native';
import { flushStorage } from '../services/storage';
import { checkEntitlement, loadEntitlement } from './entitlement';
import { loadGenerator, openGenerator } from './generator';
import { loadSettings, useSettings } from './settings';

let launched = null;

async function start() {
  await Promise.all([loadSettings(), loadGenerator(), loadEntitlement()]);
  openGenerator(useSettings.getState().defaultMode);
  checkEntitlement();
  AppState.addEventListener('change', (state) => {
    flushStorage();
    if (state === 'active') checkEntitlement();
  });
}

/** Resolves when the first color can be shown. It waits for neither the store nor the archive. */
export const launch = () => (launched ??= start());
