export type Attempt<Value> = { succeeded: true; value: Value } | { succeeded: false };

/** Runs an operation whose failure is expected, such as a storage write, and returns the outcome. */
export function attempt<Value>(operation: () => Value): Attempt<Value> {
  try {
    return { succeeded: true, value: operation() };
  } catch {
    return { succeeded: false };
  }
}
