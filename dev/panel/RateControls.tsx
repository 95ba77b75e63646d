import { type ReactNode, useState } from 'react';
import { Text } from '../../src/components/Text';
import type { DevOptions } from '../devOptions';
import { fetchServerRates, overrideRates } from '../serverRates';
import { PanelButton, PanelRow } from './PanelControls';

// The feed holds units per USD, so BTC/USD rises when the feed's figure falls.
const MOVES = [
  { title: 'USD/MXN +3%', assetCode: 'MXN', factor: 1.03 },
  { title: 'USD/MXN −3%', assetCode: 'MXN', factor: 0.97 },
  { title: 'USD/RUB +3%', assetCode: 'RUB', factor: 1.03 },
  { title: 'USD/RUB −3%', assetCode: 'RUB', factor: 0.97 },
  { title: 'BTC/USD +3%', assetCode: 'BTC', factor: 1 / 1.03 },
  { title: 'BTC/USD −3%', assetCode: 'BTC', factor: 1 / 0.97 },
];

/** Moves rates in the sample feed, so that the real worker fires the alerts on them. */
export function RateControls({ options }: { options: DevOptions }): ReactNode {
  const [overrides, setOverrides] = useState<Record<string, number>>({});
  const [statusText, setStatusText] = useState('The app sees a moved rate at its next refresh.');

  async function applyOverrides(ratesPerUsd: Record<string, number>, text: string): Promise<void> {
    await overrideRates(options, ratesPerUsd);
    setOverrides(ratesPerUsd);
    setStatusText(text);
  }

  async function moveRate(assetCode: string, factor: number): Promise<void> {
    // The server's rates include the moves made before the panel was last closed.
    const ratesPerUsd = { ...(await fetchServerRates(options.apiUrl)), ...overrides };
    const rate = (ratesPerUsd[assetCode] ?? 1) * factor;
    await applyOverrides(
      { ...ratesPerUsd, [assetCode]: rate },
      `The feed serves 1 USD = ${rate.toPrecision(6)} ${assetCode}.`,
    );
  }

  function reportError(error: Error): void {
    setStatusText(`The rate did not move: ${error.message}`);
  }

  return (
    <>
      <PanelRow label="Move a rate on the server">
        {MOVES.map(({ title, assetCode, factor }) => (
          <PanelButton
            key={title}
            title={title}
            onPress={() => moveRate(assetCode, factor).catch(reportError)}
          />
        ))}
        <PanelButton
          title="Restore the rates"
          onPress={() => applyOverrides({}, 'The feed serves the sample rates.').catch(reportError)}
        />
      </PanelRow>
      <Text variant="caption" color="textSecondary">
        {statusText}
      </Text>
    </>
  );
}
