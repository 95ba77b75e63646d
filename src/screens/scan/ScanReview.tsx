import { type ReactNode, useState } from 'react';
import { mergeBoxes } from '../../domain/scan/box';
import type { ScanResult } from '../../domain/scan/scanResult';
import { useServices } from '../../providers/services';
import type { ImageScan } from '../../store/scanStore';
import { PriceOutlines } from './PriceOutlines';
import type { PriceSelection } from './PriceSelection';
import { RecognitionProgress } from './RecognitionProgress';
import { ResultPanel } from './ResultPanel';
import { ScanFailure } from './ScanFailure';
import { StillImageLayout } from './StillImageLayout';

/** Every status renders the same `StillImageLayout`, so the image is decoded only once. */
export function ScanReview({ scan }: { scan: ImageScan }): ReactNode {
  const { haptics } = useServices();
  const [chosenCandidate, setChosenCandidate] = useState<ScanResult>();

  if (scan.status !== 'recognized') {
    const { image, status } = scan;
    return (
      <StillImageLayout image={image}>
        {status === 'recognizing' ? <RecognitionProgress /> : <ScanFailure status={status} />}
      </StillImageLayout>
    );
  }

  const selection: PriceSelection = {
    candidates: scan.candidates,
    selectedCandidate: chosenCandidate ?? scan.candidates[0],
    onSelect(candidate) {
      haptics.playTick();
      setChosenCandidate(candidate);
    },
  };
  return (
    <StillImageLayout
      image={scan.image}
      focusBox={scan.candidates.map(({ box }) => box).reduce(mergeBoxes)}
      renderOverlay={(transform) => <PriceOutlines {...selection} transform={transform} />}
    >
      <ResultPanel {...selection} />
    </StillImageLayout>
  );
}
