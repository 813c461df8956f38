export type OperationResult<Value> = { succeeded: true; value: Value } | { succeeded: false };

/** Runs an operation whose failure is expected, such as a storage write, and returns the outcome. */
export function tryOperation<Value>(operation: () => Value): OperationResult<Value> {
  try {
    return { succeeded: true, value: operation() };
  } catch {
    return { succeeded: false };
  }
}
