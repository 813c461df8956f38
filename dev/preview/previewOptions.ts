/** The preview's query parameters, which docs/development.md lists. */
export interface PreviewOptions {
  /** Starts from an in-memory database with this many sample entries. */
  sampleCount: number | null;
  /** Names the stand-in that fails, or that never finishes. */
  fault: string | null;
  /** The text size that the layout adapts to. A browser does not scale the text itself. */
  fontScale: number;
}

export function readPreviewOptions(): PreviewOptions {
  const parameters = new URLSearchParams(window.location.search);
  const samples = parameters.get('samples');
  return {
    sampleCount: samples === null ? null : Number(samples),
    fault: parameters.get('fault'),
    fontScale: Number(parameters.get('fontScale') ?? 1),
  };
}
