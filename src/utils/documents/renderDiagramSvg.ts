import { COLORS } from '../colors';
import { DIAGRAM_WIDTH, LABEL_FONT_SIZE, type Diagram, type Paint, type Shape } from '../diagrams/shapes';
import { html, type Html } from './html';

/** Labels are laid out for Barlow, which is narrower than the system fonts of a PDF. */
const FONT_SCALE = 0.9;

/** Writes a diagram as inline SVG in the light colors. */
export function renderDiagramSvg({ height, shapes, description }: Diagram): Html {
  return html`<svg class="diagram" viewBox="0 0 ${DIAGRAM_WIDTH} ${height}" role="img" aria-label="${description}">
    ${shapes.map(renderShape)}
  </svg>`;
}

function renderShape(shape: Shape): Html {
  switch (shape.kind) {
    case 'rect':
      return html`<rect
        x="${shape.x}"
        y="${shape.y}"
        width="${shape.width}"
        height="${shape.height}"
        rx="${shape.radius ?? 0}"
        ${renderPaint(shape)}
      />`;
    case 'line':
      return html`<line x1="${shape.x1}" y1="${shape.y1}" x2="${shape.x2}" y2="${shape.y2}" ${renderPaint(shape)} />`;
    case 'circle':
      return html`<circle cx="${shape.x}" cy="${shape.y}" r="${shape.radius}" ${renderPaint(shape)} />`;
    case 'path':
      return html`<path d="${shape.data}" ${renderPaint(shape)} />`;
    case 'text':
      return html`<text
        x="${shape.x}"
        y="${shape.y}"
        fill="${COLORS.light[shape.color]}"
        font-size="${(shape.fontSize ?? LABEL_FONT_SIZE) * FONT_SCALE}"
        font-weight="${shape.isBold ? 600 : 400}"
        text-anchor="${shape.anchor ?? 'start'}"
        >${shape.text}</text
      >`;
  }
}

function renderPaint({ fill, stroke, strokeWidth = 1, isDashed, opacity = 1 }: Paint): Html {
  return html`fill="${fill ? COLORS.light[fill] : 'none'}" stroke="${stroke ? COLORS.light[stroke] : 'none'}"
  stroke-width="${strokeWidth}" stroke-dasharray="${isDashed ? '4 3' : 'none'}" opacity="${opacity}"`;
}
