import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createTestServices } from './testServices';

/** Matches an accessible name that is `name`, alone or before a comma. */
function matchName(name: string) {
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

/** Renders the whole app and waits for Home. */
export async function renderApp(services = createTestServices()) {
  await render(<App platformServices={services} />);
  await screen.findByRole('button', { name: 'Settings' }, { timeout: 20_000 });
  return services;
}

export async function restartApp(services) {
  await screen.unmount();
  await renderApp(services);
}

/** Returns the last match, which is the dialog's when a dialog is open. */
export function getControl(name: string) {
  return screen.getAllByRole(/button|radio|checkbox|switch/, { name: matchName(name) }).at(-1);
}

export function getField(label: string) {
  const fields = screen
    .getAllByLabelText(matchName(label))
    .filter(({ type }) => type === 'TextInput');
  if (fields.length === 0) throw new Error(`No text input has the label "${label}"`);
  return fields[0];
}

export async function pressControls(...names: string[]) {
  for (const name of names) await fireEvent.press(getControl(name));
}

/** Focuses each field, replaces its text and leaves it. */
export async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await fireEvent(getField(label), 'focus');
    await fireEvent.changeText(getField(label), text);
    await fireEvent(getField(label), 'blur');
  }
}

export function queryMainResult() {
  return screen.queryByTestId('main-result');
}
