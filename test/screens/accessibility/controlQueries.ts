import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';

function listVisibleElements(predicate) {
  return screen.container.queryAll(
    (element) => predicate(element) && !isHiddenFromAccessibility(element),
  );
}

export function listFieldNames() {
  return listVisibleElements(({ type }) => type === 'TextInput').map(
    ({ props }) => props['aria-label'],
  );
}

/** Asserts that each named control has its role, and that no pressable lacks a role or a name. */
export function expectControls(namesByRole: Record<string, (string | RegExp)[]>) {
  for (const [role, names] of Object.entries(namesByRole)) {
    for (const name of names) expect(screen.getAllByRole(role, { name })[0]).toBeOnTheScreen();
  }
  const pressables = listVisibleElements(
    ({ props }) => props.onClick && props.accessible !== false,
  );
  expect(pressables.length).toBeGreaterThan(0);
  for (const pressable of pressables) {
    expect(pressable).toHaveProp('role', expect.stringMatching(/^(button|radio|checkbox|switch)$/));
    expect(pressable).toHaveAccessibleName();
  }
}
