import escapeHtml from 'escape-html';
import type { Colors } from '@/lib/display/tokens';
import { DEFAULT_FONT_SIZE, resolveShapeStyle, type Drawing, type Shape } from './drawing';

const GRADIENT_ID = 'hot-metal';

function renderShape(shape: Shape, colors: Colors): string {
  if (shape.kind === 'text') {
    const { x, y, color = 'textSecondary', fontSize = DEFAULT_FONT_SIZE, anchor = 'start' } = shape;
    const font = `font-size="${fontSize}" font-weight="${shape.isBold ? 600 : 400}"`;
    return `<text x="${x}" y="${y}" fill="${colors[color]}" ${font} text-anchor="${anchor}">${escapeHtml(shape.text)}</text>`;
  }
  const {
    fill,
    stroke,
    strokeWidth,
    strokeDasharray = 'none',
    opacity,
  } = resolveShapeStyle(shape, colors, GRADIENT_ID);
  const style = `fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-dasharray="${strokeDasharray}" opacity="${opacity}"`;
  switch (shape.kind) {
    case 'path':
      return `<path d="${shape.d}" ${style}/>`;
    case 'rect':
      return `<rect x="${shape.x}" y="${shape.y}" width="${shape.width}" height="${shape.height}" rx="${shape.radius ?? 0}" ${style}/>`;
    case 'circle':
      return `<circle cx="${shape.x}" cy="${shape.y}" r="${shape.radius}" ${style}/>`;
    case 'line':
      return `<line x1="${shape.x1}" y1="${shape.y1}" x2="${shape.x2}" y2="${shape.y2}" ${style}/>`;
  }
}

/** Returns `drawing` as SVG markup that scales to its container. Text is escaped. */
export function renderDrawingSvg(drawing: Drawing, colors: Colors): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="100%" height="100%" viewBox="0 0 ${drawing.width} ${drawing.height}"
    role="img" aria-label="${escapeHtml(drawing.description)}" stroke-linecap="round" stroke-linejoin="round">
    <defs><linearGradient id="${GRADIENT_ID}" x1="0" y1="0" x2="0" y2="1">
      <stop offset="0" stop-color="${colors.hotMetalBright}"/><stop offset="1" stop-color="${colors.hotMetal}"/>
    </linearGradient></defs>
    ${drawing.shapes.map((shape) => renderShape(shape, colors)).join('')}
  </svg>`;
}
