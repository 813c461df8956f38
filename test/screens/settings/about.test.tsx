import { screen } from '@testing-library/react-native';
import { pressControls, renderApp } from '../../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressControls('Settings', 'About / formulas');
});

test.each([
  ['the app version', 'Roadbed 1.2.3'],
  ['the privacy statement', /no account, asks for no permission/],
  ['the origin of the default values', /Asphalt is 145 pcf/],
])('About shows %s', (_description, text) => {
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test.each([
  ['Asphalt', ['Tonnage', 'Waste', 'Yield check', 'Tack coat', 'Paver', 'Stations']],
  ['Base Course', ['Volumes', 'Tonnage', 'Spread rate', 'Loads', 'Price']],
  ['Truck & Fleet', ['Cycle', 'Trucks needed', 'Daily volume', 'Weight limit']],
  ['Trench', ['Vertical walls', 'Sloped walls', 'Benched walls', 'Pipe, bedding and backfill']],
  ['Grade', ['Percent, ratio and angle', 'Stakes']],
])('the topic %s lists its formulas', async (topic, titles) => {
  await pressControls(topic);
  for (const name of titles) expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
});
