import { screen } from '@testing-library/react-native';
import {
  enterForeground,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

function renderFirstLaunch(languageCode = 'en') {
  return renderApp({ settings: { isOnboardingComplete: false }, locale: { languageCode } });
}

it.each([
  ['ru', 'Выберите язык'],
  ['es', 'Elige tu idioma'],
  ['de', 'Choose your language'],
])('starts on a device in %s with "%s"', async (languageCode, expectedHeading) => {
  await renderFirstLaunch(languageCode);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('opens the privacy policy in the chosen language', async () => {
  const services = await renderFirstLaunch();
  await pressControl('radio', 'Español');
  await pressButton('Continuar');

  await pressControl('link', 'Política de privacidad');

  expect(services.links.openUrl).toHaveBeenCalledWith('http://kurso.test/privacy?language=es');
});

it('lands on the converter, and does not return after a restart', async () => {
  const services = await renderFirstLaunch();
  for (const name of ['Continue', "Don't allow", 'I understand']) await pressButton(name);

  await restartApp(services);

  expect(screen.getByRole('tab', { name: 'Converter' })).toBeSelected();
});

it.each([
  ['Allow', 1],
  ["Don't allow", 0],
])('after "%s" sends %i analytics requests on foreground', async (buttonName, expectedCount) => {
  const services = await renderFirstLaunch();
  await pressButton('Continue');
  await pressButton(buttonName);

  await enterForeground(services);

  expect(services.serverConnection.getRequests('POST /analytics/events')).toHaveLength(
    expectedCount,
  );
});
