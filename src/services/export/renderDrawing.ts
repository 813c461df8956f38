import { PALETTES } from '@/theme/palette';
import type { Drawing, LegendItem, Shape } from '@/types/drawing';
import { html, type Html } from './html';

const COLORS = PALETTES.light.drawing;

function renderShape(shape: Shape): Html {
  if (shape.kind === 'path') {
    return html`<path
      d="${shape.data}"
      fill="${shape.fill ? COLORS[shape.fill] : 'none'}"
      stroke="${shape.stroke ? COLORS[shape.stroke] : 'none'}"
      stroke-width="${shape.strokeWidth ?? 0}"
      stroke-dasharray="${shape.dashArray ?? 'none'}"
      stroke-linejoin="round"
    />`;
  }
  const [x, y] = shape.position;
  return html`<text
    transform="translate(${x} ${y}) rotate(${shape.rotation})"
    text-anchor="${shape.anchor}"
    font-size="${shape.fontSize}"
    font-weight="600"
    fill="${COLORS[shape.color]}"
    >${shape.text}</text
  >`;
}

/** The swatch is SVG, because a printer can drop background colours. */
function renderLegendItem({ label, color }: LegendItem): Html {
  return html`<span>
    <svg viewBox="0 0 1 1"><rect width="1" height="1" rx="0.3" fill="${COLORS[color]}" /></svg>
    ${label}
  </span>`;
}

export function renderDrawing(drawing: Drawing): Html {
  const { width, height, shapes, description, title, legend = [], caption } = drawing;
  return html`<figure>
    <p>${title}</p>
    <svg viewBox="0 0 ${width} ${height}" role="img" aria-label="${description}">
      ${shapes.map(renderShape)}
    </svg>
    <p class="legend">${legend.map(renderLegendItem)}</p>
    <p class="legend">${caption}</p>
  </figure>`;
}
