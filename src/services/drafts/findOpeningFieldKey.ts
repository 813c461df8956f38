import type { Draft } from '@/types/draft';
import { evaluateDraft } from './evaluateDraft';

/** Returns the first field while it is blank. A partly filled draft opens unfocused. */
export function findOpeningFieldKey(draft: Draft): string | undefined {
  const { fields, missingFields } = evaluateDraft(draft);
  return fields[0] === missingFields[0] ? fields[0]?.key : undefined;
}
