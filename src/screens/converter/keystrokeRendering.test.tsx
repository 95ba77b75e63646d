import { pressKeys, renderApp } from '../../../test/renderApp';
import { ConverterHeader } from './ConverterHeader';
import { KeypadButton } from './KeypadButton';

jest.mock('./ConverterHeader', () => ({
  ConverterHeader: jest.fn(jest.requireActual('./ConverterHeader').ConverterHeader),
}));
jest.mock('./KeypadButton', () => ({
  KeypadButton: jest.fn(jest.requireActual('./KeypadButton').KeypadButton),
}));

describe.each(['modern', 'classic'])('a keystroke in the %s layout', (layout) => {
  it.each([
    ['header', ConverterHeader],
    ['keypad', KeypadButton],
  ])('does not re-render the %s', async (_name, component) => {
    await renderApp({ settings: { layout } });
    const renderCount = component.mock.calls.length;

    await pressKeys('12+3');

    expect(renderCount).toBeGreaterThan(0);
    expect(component).toHaveBeenCalledTimes(renderCount);
  });
});
