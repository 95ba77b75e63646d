import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useSetting } from '../../providers/selectors';
import { useServices } from '../../providers/services';
import { useStoreState } from '../../providers/stores';
import {
  createVoiceInputStore,
  type SpokenAmount,
  type VoiceInputState,
} from '../../store/voiceInputStore';

export interface VoiceInputHandlers {
  onAmount(spokenAmount: SpokenAmount): void;
  onClose(): void;
}

/** Listens from mount until an amount is recognized, the app leaves the foreground, or unmount. */
export function useVoiceInput({ onAmount, onClose }: VoiceInputHandlers): VoiceInputState {
  const { appLifecycle, speechRecognizer } = useServices();
  const language = useSetting('language');
  const regionCode = useStoreState('device', (state) => state.localePreferences.regionCode);
  const [store] = useState(() => createVoiceInputStore(speechRecognizer, language, regionCode));
  const state = useStore(store);
  const { input, startListening, cancelListening } = state;

  const reportAmount = useEffectEvent(onAmount);
  const handleForegroundChange = useEffectEvent((isForeground: boolean) => {
    // Only while listening: on Android, the permission prompt also sends the app to the background.
    if (!isForeground && input.status === 'listening') onClose();
  });

  useEffect(() => {
    void startListening();
    return cancelListening;
  }, [startListening, cancelListening]);

  useEffect(() => {
    if (input.status === 'recognized') reportAmount(input);
  }, [input]);

  useEffect(() => appLifecycle.onForegroundChange(handleForegroundChange), [appLifecycle]);

  return state;
}
