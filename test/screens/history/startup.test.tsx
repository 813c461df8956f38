import { act, render, screen } from '@testing-library/react-native';
import { App } from '../../../App';
import { renderApp } from '../../support/renderApp';
import { createTestServices } from '../../support/testServices';

test('the splash screen stays until the stored settings are read', async () => {
  const services = createTestServices();
  const storage = await services.openStorage();
  storage.settings.writeSettings({
    unitSystem: 'metric',
    decimals: 2,
    asphaltDensityPcf: 145,
    historyLimit: 500,
    appearance: 'system',
    keepScreenOn: false,
  });
  let finishOpening;
  services.openStorage.mockReturnValueOnce(new Promise((resolve) => (finishOpening = resolve)));

  await render(<App platformServices={services} />);
  expect(services.hideSplashScreen).not.toHaveBeenCalled();
  expect(screen.queryByRole('button')).toBeNull();

  await act(async () => finishOpening(storage));
  expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: /^Metric units/ })).toBeOnTheScreen();
});

test('the splash screen is hidden when the database cannot open', async () => {
  const services = createTestServices();
  services.openStorage.mockRejectedValueOnce(new Error('Injected open failure'));
  await renderApp(services);
  expect(services.hideSplashScreen).toHaveBeenCalledTimes(1);
});
