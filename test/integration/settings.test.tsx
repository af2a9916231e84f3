import { screen } from '@testing-library/react-native';
import appConfig from '../../app.json';
import { chooseOption, pressControl, renderApp, restartApp } from '../support/renderApp';

test('the units survive a restart', async () => {
  const services = await renderApp({ path: 'settings' });
  await chooseOption('Metric');
  await restartApp(services, 'settings');

  expect(screen.getByRole('radio', { name: 'Metric' })).toBeChecked();
});

test('the default zone reaches the zone lookup', async () => {
  const services = await renderApp({ path: 'settings' });
  await pressControl(/Climate zone/);
  await chooseOption(/Zone 4C/);
  await restartApp(services, 'calculator/climate-zone');

  expect(screen.getByText('Attic minimum, marine zone 4, 2021 IECC')).toBeOnTheScreen();
});

test('shows the version of app.json', async () => {
  await renderApp({ path: 'settings' });
  expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
});

test('opens the license of the typeface', async () => {
  await renderApp({ path: 'settings' });
  await pressControl('Licenses and credits');
  await pressControl(/^Barlow/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE Version 1.1/)).toBeOnTheScreen();
});
