import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../src/locales/createI18n';
import { FormatterProvider } from '../src/providers/formatter';
import { ServicesContext } from '../src/providers/services';
import { StoresContext } from '../src/providers/stores';
import { ThemeContext } from '../src/providers/theme';
import { createTheme } from '../src/theme/theme';
import { createTestServices } from './createTestServices';
import { createTestStores } from './createTestStores';

/** Renders one chart component without a screen, lays it out 360 points wide, and returns its services. */
export async function renderChart(element) {
  const services = await createTestServices();
  render(
    <ServicesContext value={services}>
      <StoresContext value={await createTestStores(services)}>
        <I18nextProvider i18n={createI18n('en')}>
          <ThemeContext value={createTheme('light')}>
            <FormatterProvider>{element}</FormatterProvider>
          </ThemeContext>
        </I18nextProvider>
      </StoresContext>
    </ServicesContext>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 360, height: 180 } } });
  return services;
}
