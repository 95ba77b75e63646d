import type { ReactNode } from 'react';
import { PanelChoice, PanelSection, type SectionProps } from './PanelControls';

export function ScanSection({ services: { camera, textRecognizer } }: SectionProps): ReactNode {
  return (
    <PanelSection title="Scan">
      <PanelChoice
        label="Sample image"
        controls={camera.controls}
        name="sample"
        valueByTitle={{
          '$12.99 tag': 'dollarTag',
          'Russian tag': 'russianTag',
          'Euro tag': 'euroTag',
          'Mexican receipt': 'mexicanReceipt',
          'Blank wall': 'blankWall',
        }}
      />
      <PanelChoice
        label="Camera permission"
        controls={camera.controls}
        name="permission"
        valueByTitle={{ 'Not asked': 'undetermined', Granted: 'granted', Denied: 'denied' }}
      />
      <PanelChoice
        label="Camera"
        controls={camera.controls}
        name="hardware"
        valueByTitle={{ Working: 'working', 'Capture fails': 'captureFails', Missing: 'missing' }}
      />
      <PanelChoice
        label="Image picker"
        controls={camera.controls}
        name="pickerOutcome"
        valueByTitle={{ 'Picks the sample': 'picked', Cancelled: 'cancelled', Fails: 'failed' }}
      />
      <PanelChoice
        label="Text recognition"
        controls={textRecognizer.controls}
        name="isFailing"
        valueByTitle={{ Succeeds: false, Fails: true }}
      />
      <PanelChoice
        label="Recognition time"
        controls={textRecognizer.controls}
        name="delayMs"
        valueByTitle={{ Instant: 0, '3 seconds': 3000 }}
      />
    </PanelSection>
  );
}
