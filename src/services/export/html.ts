import escapeHtml from 'escape-html';

/** Markup that is safe to insert. Only the `html` tag creates it. */
export interface Html {
  markup: string;
}

type Insertion = string | number | Html | Html[] | undefined;

function renderInsertion(insertion: Insertion): string {
  if (insertion === undefined) return '';
  if (Array.isArray(insertion)) return insertion.map(renderInsertion).join('');
  return typeof insertion === 'object' ? insertion.markup : escapeHtml(String(insertion));
}

/** A template tag that escapes every inserted string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...insertions: Insertion[]): Html {
  const parts = literals.map((literal, index) => literal + renderInsertion(insertions[index]));
  return { markup: parts.join('') };
}
