import { drawLayeredSection, type LayeredSection, type SectionLayout } from './layeredSection';

const LAYERS: LayeredSection['layers'] = [
  { thicknessIn: 2, color: 'board', label: 'Board' },
  {
    thicknessIn: 6,
    color: 'fiberglass',
    texture: 'batt',
    label: 'Batt',
    detail: 'unfaced',
    framing: { spacingIn: 16 },
  },
  { thicknessIn: 0, color: 'film' },
];

function captureLayout(orientation: LayeredSection['orientation']) {
  const layouts: SectionLayout[] = [];
  drawLayeredSection({ title: 'Section', orientation, layers: LAYERS }, 'us', layout => {
    layouts.push(layout);
    return { shapes: [], callouts: [] };
  });
  return layouts[0];
}

test.each([
  ['floor', 'height'],
  ['wall', 'width'],
] as const)('in a %s, a 6 in layer has three times the %s of a 2 in layer', (orientation, dimension) => {
  const [board, batt] = captureLayout(orientation).boxes;
  expect(batt[dimension] / board[dimension]).toBeCloseTo(3);
});

test('a film is drawn thick enough to see', () => {
  expect(captureLayout('floor').boxes[2].height).toBeGreaterThan(2);
});

test('joists are 16 in apart at the scale of the layers', () => {
  const { members, scale } = captureLayout('floor');
  expect((members[1].x - members[0].x) / scale).toBeCloseTo(16);
});

test('the text alternative names the labeled layers in order', () => {
  expect(drawLayeredSection({ title: 'Section', orientation: 'wall', layers: LAYERS }, 'us').description).toBe(
    'Section. Board. Batt, unfaced.',
  );
});
