import type { Shape } from '../diagrams/shapes';
import { renderDiagramSvg } from './renderDiagramSvg';

function renderShape(shape: Shape) {
  return renderDiagramSvg({ height: 100, description: 'A section', shapes: [shape] }).source.replace(/\s+/g, ' ');
}

test('writes a shape in the light colors', () => {
  expect(renderShape({ kind: 'line', x1: 0, y1: 1, x2: 2, y2: 3, stroke: 'text', isDashed: true })).toContain(
    '<line x1="0" y1="1" x2="2" y2="3" fill="none" stroke="#16191D" stroke-width="1" stroke-dasharray="4 3"',
  );
});

test('escapes a label', () => {
  expect(renderShape({ kind: 'text', x: 0, y: 0, color: 'text', text: '<b>Wall' })).toContain('&lt;b&gt;Wall');
});
