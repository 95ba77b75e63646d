import { createStore, type StoreApi } from 'zustand';
import { createDefaultSettings, type Settings } from '../domain/settings/settings';
import type { StoreContext } from './StoreContext';
import { persistDocument } from './persistDocument';

const DOCUMENT_KEY = 'settings';

interface SettingsState {
  settings: Settings;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(context: StoreContext): SettingsStore {
  const { languageCode } = context.services.deviceLocale.getPreferences();
  const storedSettings = context.launchData.getDocument<Settings>(DOCUMENT_KEY);

  const store = createStore<SettingsState>((set) => ({
    settings: { ...createDefaultSettings(languageCode), ...storedSettings },
    updateSettings: (changes) => set(({ settings }) => ({ settings: { ...settings, ...changes } })),
  }));
  persistDocument(context, store, DOCUMENT_KEY, (state) => state.settings);
  return store;
}
