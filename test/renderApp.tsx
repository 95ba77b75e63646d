import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { applyControls } from '../dev/fakes/Fake';
import { App } from '../src/app/App';
import { createI18n } from '../src/locales/createI18n';
import { createTestServices } from './createTestServices';
import { KEY_LABEL_KEYS } from './keyLabels';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const FLUSH_DURATION_MS = 50;

beforeEach(() => jest.useFakeTimers());

/** Runs the pending promises and the timers due within `durationMs`, and renders their results. */
export function advanceTime(durationMs = FLUSH_DURATION_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `services` and waits for its launch tasks. */
export async function launchApp(services) {
  render(<App services={services} />);
  await advanceTime();
  await advanceTime();
}

/** Launches a fresh install and returns its services. See `createTestServices` for `options`. */
export async function renderApp({ window, ...options } = {}) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...window } });
  const services = await createTestServices(options);
  await launchApp(services);
  return services;
}

export async function restartApp(services) {
  screen.unmount();
  await launchApp(services);
}

/** Changes the controls of fakes, by service name. */
export async function setControls(services, stateByServiceName) {
  act(() => applyControls(services, stateByServiceName));
  await advanceTime();
}

/** Returns the app to the foreground, `offsetHours` after `CURRENT_TIME` if that is given. */
export function enterForeground(services, offsetHours) {
  const clock = offsetHours === undefined ? {} : { offsetHours };
  return setControls(services, { clock, appLifecycle: { isForeground: true } });
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export const pressButton = (name) => pressControl('button', name);
export const openTab = (name) => pressControl('tab', name);

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}

/** Presses one keypad key for each character of `keys`. */
export async function pressKeys(keys) {
  const { t } = createI18n('en');
  for (const key of keys) await pressButton(KEY_LABEL_KEYS[key] ? t(KEY_LABEL_KEYS[key]) : key);
}
