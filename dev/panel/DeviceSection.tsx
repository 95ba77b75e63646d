import type { ReactNode } from 'react';
import { PanelChoice, PanelSection, type SectionProps } from './PanelControls';

export function DeviceSection({ services }: SectionProps): ReactNode {
  return (
    <PanelSection title="Device and server">
      <PanelChoice
        label="Network"
        controls={services.networkMonitor.controls}
        name="isOnline"
        valueByTitle={{ Online: true, Offline: false }}
      />
      <PanelChoice
        label="Clock"
        controls={services.clock.controls}
        name="offsetHours"
        valueByTitle={{ '−2 days': -48, Now: 0, '+2 h': 2, '+25 h': 25, '+8 days': 192 }}
      />
      <PanelChoice
        label="Server"
        controls={services.serverConnection.controls}
        name="mode"
        valueByTitle={{
          Real: 'real',
          'Stand-in': 'normal',
          Delay: 'delay',
          'HTTP 500': 'fail',
          'HTTP 429': 'throttle',
        }}
      />
    </PanelSection>
  );
}
