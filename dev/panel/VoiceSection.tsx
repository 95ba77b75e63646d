import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { TextInput } from '../../src/components/forms/TextInput';
import { useTheme } from '../../src/providers/theme';
import { PanelChoice, PanelRow, PanelSection, type SectionProps } from './PanelControls';

export function VoiceSection({ services }: SectionProps): ReactNode {
  const { tw } = useTheme();
  const { controls } = services.speechRecognizer;
  const transcript = useStore(controls, (state) => state.transcript);
  return (
    <PanelSection title="Voice">
      <PanelChoice
        label="Speech"
        controls={controls}
        name="transcript"
        valueByTitle={{ 'Sample amount': null, 'No amount': 'good morning', Silence: '' }}
      />
      <PanelRow label="Custom transcript">
        <TextInput
          aria-label="Transcript"
          style={tw`rounded-field bg-surfaceMuted px-3`}
          value={transcript ?? ''}
          onChangeText={(text) => controls.setState({ transcript: text })}
        />
      </PanelRow>
      <PanelChoice
        label="Microphone permission"
        controls={controls}
        name="isPermitted"
        valueByTitle={{ Granted: true, Denied: false }}
      />
      <PanelChoice
        label="Speech model"
        controls={controls}
        name="model"
        valueByTitle={{
          Installed: 'installed',
          Downloadable: 'downloadable',
          Unavailable: 'unavailable',
        }}
      />
      <PanelChoice
        label="Model download"
        controls={controls}
        name="downloadOutcome"
        valueByTitle={{ Succeeds: 'installed', Pending: 'pending', Fails: 'failed' }}
      />
      <PanelChoice
        label="After the last word"
        controls={controls}
        name="ending"
        valueByTitle={{ Stops: 'automatic', 'Keeps listening': 'manual', Fails: 'failure' }}
      />
    </PanelSection>
  );
}
