import type { LayeredSection, SectionLayer } from '../../../diagrams/layeredSection';
import { formatCount } from '../../../units/format';
import { joinRichText, richText, toQuantity } from '../../../units/quantity';
import { createInputError, type Estimate, type Figure, type InputError, type Notice } from '../../estimate';
import { calculateFramedR, sumR, sumThicknessIn, type FramedR } from './framingPath';
import type { StackInputs } from './inputs';
import { rateLayer, type RatedLayer } from './rateLayer';

/** A typed layer with no thickness is drawn as if it were common insulation. */
const DRAWING_R_PER_INCH = 4;
const MAX_LABELED_LAYER_COUNT = 16;

const NO_CAVITY_NOTICE: Notice = {
  tone: 'warning',
  title: 'No layer is between the framing',
  body: 'Only the air films were added. Open a layer and set its position to count the framing.',
};

/** Total R is the sum of the layers and U = 1 ÷ R. The framing-adjusted R is a second figure and never replaces it. */
export function calculateRValueStack(inputs: StackInputs): Estimate<LayeredSection> | InputError {
  const layers: RatedLayer[] = [];
  for (const [index, row] of inputs.layers.entries()) {
    const layer = rateLayer(row);
    if (!layer) {
      return createInputError(
        `layers.${index}.thicknessIn`,
        'This batt does not compress that far. Choose a thinner one.',
      );
    }
    if (inputs.hasFraming && layer.isInCavity && layer.thicknessIn === undefined) {
      return createInputError(`layers.${index}.thicknessIn`, 'Type the thickness to allow for framing');
    }
    layers.push(layer);
  }
  const totalR = toQuantity(sumR(layers), 'r');
  if (totalR.value === 0) {
    return createInputError('layers', 'These layers are too thin to have an R-value');
  }

  const uValue = toQuantity(1 / totalR.value, 'u');
  const framed = inputs.hasFraming ? calculateFramedR(layers, inputs) : undefined;
  return {
    kind: 'estimate',
    // The result bar has room for one figure in `detail`.
    summary: framed
      ? {
          value: totalR,
          caption: richText`total · ${uValue}`,
          detail: richText`${toQuantity(framed.rValue, 'r')} with framing`,
        }
      : { value: totalR, caption: 'total', detail: uValue },
    synopsis: richText`${totalR} · ${uValue} · ${formatCount(layers.length, 'layer')}`,
    steps: [
      ...layers.map(({ material, rValue, formula }, index) => ({
        label: getLayerName(material, index),
        value: toQuantity(rValue, 'r'),
        formula,
      })),
      {
        label: 'Total R',
        value: totalR,
        formula: joinRichText(
          layers.map(({ rValue }) => toQuantity(rValue, 'r')),
          ' + ',
        ),
      },
      { label: 'U-value', value: uValue, formula: richText`1 ÷ ${totalR}` },
      ...(framed?.steps ?? []),
    ],
    totals: listTotals(layers, framed),
    lineItems: [],
    notices: framed?.framingDepthIn === 0 ? [NO_CAVITY_NOTICE] : [],
    geometry: createSection(layers, inputs, framed),
  };
}

function getLayerName(material: RatedLayer['material'], index: number): string {
  return material.kind === 'typed' ? `Layer ${index + 1}` : material.name;
}

function listTotals(layers: RatedLayer[], framed?: FramedR): Figure[] {
  const totals: Figure[] = [];
  if (layers.every(({ thicknessIn }) => thicknessIn !== undefined)) {
    const thicknessIn = sumThicknessIn(layers);
    totals.push({ label: 'Total thickness', value: toQuantity(thicknessIn, 'fractionIn') });
  }
  const cavityR = sumR(layers.filter(({ isInCavity }) => isInCavity));
  if (cavityR > 0) {
    totals.push(
      { label: 'Between framing', value: toQuantity(cavityR, 'r') },
      { label: 'Continuous, with finishes', value: toQuantity(sumR(layers) - cavityR, 'r') },
    );
  }
  return framed ? [...totals, { label: 'With framing and films', value: toQuantity(1 / framed.rValue, 'u') }] : totals;
}

/** Draws a wall unless the stack is used as an attic, a roof or a floor. */
function createSection(layers: RatedLayer[], { spacing, use }: StackInputs, framed?: FramedR): LayeredSection {
  const hasLabels = layers.length <= MAX_LABELED_LAYER_COUNT;
  const cavityDepthIn = sumThicknessIn(layers.filter(({ isInCavity }) => isInCavity));
  const framing = { spacingIn: Number(spacing) };
  return {
    title: `Stack of ${formatCount(layers.length, 'layer')}`,
    orientation: use === 'wall' ? 'wall' : 'floor',
    sideLabels: ['Outside', 'Inside'],
    layers: layers.flatMap((layer, index): SectionLayer[] => {
      const drawnLayer = createSectionLayer(layer);
      const labeledLayer = hasLabels ? { ...drawnLayer, ...createCallout(layer, index) } : drawnLayer;
      if (!framed || !layer.isInCavity) {
        return [labeledLayer];
      }
      // Fill that is deeper than the framing is drawn in two parts, with the framing in the inner one.
      const framedDepthIn = drawnLayer.thicknessIn * (framed.framingDepthIn / cavityDepthIn);
      return framedDepthIn < drawnLayer.thicknessIn
        ? [
            { ...labeledLayer, thicknessIn: drawnLayer.thicknessIn - framedDepthIn },
            { ...drawnLayer, thicknessIn: framedDepthIn, framing },
          ]
        : [{ ...labeledLayer, framing }];
    }),
  };
}

function createSectionLayer({ material, rValue, thicknessIn }: RatedLayer): SectionLayer {
  return {
    thicknessIn: thicknessIn ?? rValue / DRAWING_R_PER_INCH,
    color: material.color,
    texture: material.texture,
  };
}

function createCallout({ material, rValue, thicknessIn }: RatedLayer, index: number): Partial<SectionLayer> {
  const thickness = thicknessIn === undefined ? 'not to scale' : toQuantity(thicknessIn, 'fractionIn');
  return {
    label: getLayerName(material, index),
    labelColor: 'text',
    detail: richText`${toQuantity(rValue, 'r')} · ${thickness}`,
  };
}
