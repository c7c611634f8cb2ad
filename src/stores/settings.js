import { create } from 'zustand';
import { RECORD_NAMES } from '../constants/recordNames';
import { vibrate } from '../services/haptics';
import { CODE_IDS, STANDARD_FORMS, isForm } from '../utils/color/forms';
import { isMode } from '../utils/color/modes';
import { keepStored } from './keepStored';

const RECORD = {
  name: RECORD_NAMES.settings,
  accepts: ({ defaultMode, haptics, forms }) =>
    isMode(defaultMode) &&
    typeof haptics === 'boolean' &&
    CODE_IDS.every((code) => isForm(code, forms[code])),
};

export const useSettings = create(() => ({
  defaultMode: 'vivid',
  haptics: true,
  /** The form that each code row shows and copies. */
  forms: STANDARD_FORMS,
}));

export const loadSettings = () => keepStored(useSettings, RECORD, (settings) => settings);

export const setDefaultMode = (defaultMode) => useSettings.setState({ defaultMode });

export const setHaptics = (haptics) => useSettings.setState({ haptics });

export const setRowForm = (code, form) =>
  useSettings.setState(({ forms }) => ({ forms: { ...forms, [code]: form } }));

export function vibrateIfAllowed(pattern) {
  if (useSettings.getState().haptics) vibrate(pattern);
}
