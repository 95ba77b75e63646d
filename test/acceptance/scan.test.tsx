import { screen } from '@testing-library/react-native';
import { scanSample } from '../scanHelpers';

describe('acceptance check 3: Scan counted', () => {
  it('converts USD 12.99 from a "$12.99" tag, and shows 4 scans left', async () => {
    await scanSample('dollarTag');

    expect(screen.getByRole('button', { name: 'Change USD' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12.99');
    expect(screen.getByText('MX$222.13')).toBeOnTheScreen();
    expect(screen.getByText('4 of 5 scans left today')).toBeOnTheScreen();
  });
});

describe('acceptance check 4: Failed scan not counted', () => {
  it('shows "No price found" for a blank wall, and 4 scans remain', async () => {
    await scanSample('blankWall', { usedCount: 1 });

    expect(screen.getByText('No price found')).toBeOnTheScreen();
    expect(screen.getByText('4 of 5 scans left today')).toBeOnTheScreen();
  });
});

describe('acceptance check 5: Scan limit', () => {
  it('opens the Paywall on capture with 0 scans left', async () => {
    await scanSample('dollarTag', { usedCount: 5 });

    expect(screen.getByText('Keep scanning, with no daily limit')).toBeOnTheScreen();
  });
});
