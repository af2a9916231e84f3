import type { HeatLossGeometry } from '../../../diagrams/heatLossChart';
import { createAreaValue } from '../../../forms/area';
import { formatCount } from '../../../units/format';
import { joinRichText, richText, toQuantity, type Quantity } from '../../../units/quantity';
import { roundToDecimals } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import {
  createEmptyInputError,
  createInputError,
  type Estimate,
  type InputError,
  type Notice,
  type Step,
} from '../../estimate';
import { describeClimateSource, findStation } from '../climate';
import type { HeatLossInputs } from './inputs';
import { measureHouse, type HouseEnvelope } from './measureHouse';
import { listSavingsSteps } from './savingsSteps';
import { describeSurfaceR, getSurfaceR, measureRows, type Surface } from './surfaces';
import { listTakeoffSteps } from './takeoffSteps';

interface SurfaceLoss {
  surface: Surface;
  difference: Quantity;
  loss: Quantity;
}

const CONDUCTION_NOTICE: Notice = {
  tone: 'info',
  title: 'Conduction only',
  body: 'Air leaks and ducts add to this loss, and sun and people offset it. Use it to rank the work, not to size a furnace.',
};
const SLAB_NOTICE: Notice = {
  tone: 'info',
  title: 'The foundation is not counted',
  body: 'To include foundation walls, edit surface by surface and give them the ground temperature.',
};

/** Steady-state conduction on the design day: area × ΔT ÷ whole-assembly R for each surface, highest first. */
export function calculateHeatLoss(
  inputs: HeatLossInputs,
  context: CalculationContext,
): Estimate<HeatLossGeometry> | InputError {
  const isHouse = inputs.mode === 'house';
  const envelope: HouseEnvelope | InputError = isHouse ? measureHouse(inputs) : measureRows(inputs.surfaces);
  if ('kind' in envelope) {
    return envelope;
  }
  const designF = inputs.designF ?? findStation(inputs, context)?.designTemperatureF;
  if (designF === undefined) {
    return createEmptyInputError('zone', 'Choose your zone, or type the outside temperature');
  }
  const inside = toQuantity(inputs.insideF, 'degF');
  if (designF >= inside.value) {
    return createInputError('designF', richText`Type a temperature below the ${inside} inside`);
  }
  const warmSurface = envelope.surfaces.find(({ outsideF = designF }) => outsideF >= inside.value);
  if (warmSurface?.outsidePath) {
    return createInputError(warmSurface.outsidePath, richText`Type a temperature below the ${inside} inside`);
  }

  const losses = envelope.surfaces
    .map((surface): SurfaceLoss => {
      const differenceF = inside.value - (surface.outsideF ?? designF);
      const loss = toQuantity((surface.areaSqFt * differenceF) / getSurfaceR(surface), 'btuPerHour');
      return { surface, difference: toQuantity(differenceF, 'deltaF'), loss };
    })
    .sort((first, second) => second.loss.value - first.loss.value);
  // The total adds the whole numbers that the chain shows; the shares use the exact ones.
  const total = toQuantity(
    losses.reduce((sum, { loss }) => sum + roundToDecimals(loss.value, 0), 0),
    'btuPerHour',
  );
  const exactTotal = losses.reduce((sum, { loss }) => sum + loss.value, 0);
  const getShare = (loss: Quantity): Quantity =>
    toQuantity(roundToDecimals((100 * loss.value) / exactTotal, 0), 'percent');
  const worst = losses[0] as SurfaceLoss;
  const rankedSurfaces = losses.map(({ surface }) => surface);
  const design = toQuantity(designF, 'degF');
  const hasSeveral = losses.length > 1;
  const totalStep: Step = {
    label: 'Total heat loss',
    value: total,
    formula: joinRichText(
      losses.map(({ loss }) => loss),
      ' + ',
    ),
  };
  return {
    kind: 'estimate',
    summary: {
      value: total,
      caption: richText`at ${design}`,
      detail: hasSeveral ? richText`Worst: ${worst.surface.name}, ${getShare(worst.loss)}` : worst.surface.name,
    },
    synopsis: richText`${total} at ${design} · ${formatCount(losses.length, 'surface')}`,
    steps: [
      ...envelope.steps,
      { label: 'Design temperature', value: design, formula: describeClimateSource(inputs.designF, inputs, context) },
      createDifferenceStep('Temperature difference', inside, designF),
      ...envelope.surfaces.flatMap(({ name, outsideF }) =>
        outsideF === undefined ? [] : [createDifferenceStep(`${name}, difference`, inside, outsideF)],
      ),
      ...losses.map(createLossStep),
      ...(hasSeveral ? [totalStep] : []),
    ],
    totals: listTotals(envelope.surfaces),
    lineItems: [],
    notices: [
      {
        tone: 'info',
        title: 'R-values used, framing and air films included',
        body: joinRichText(rankedSurfaces.map(describeSurfaceR), ';\n'),
      },
      CONDUCTION_NOTICE,
      ...(isHouse && inputs.foundation === 'slab' ? [SLAB_NOTICE] : []),
    ],
    suggestions: isHouse ? suggestSurfaceRows(envelope.surfaces) : undefined,
    nextSteps: [...listSavingsSteps(rankedSurfaces, inputs, context), ...listTakeoffSteps(envelope, inputs, context)],
    geometry: {
      house: envelope.outline && {
        ...envelope.outline,
        parts: rankedSurfaces.flatMap(surface =>
          surface.part ? [{ part: surface.part, rValue: getSurfaceR(surface) }] : [],
        ),
      },
      ranking: {
        title: 'Heat loss, highest first',
        bars: losses.map(({ surface, loss }, index) => ({
          label: surface.name,
          value: loss.value,
          valueText: richText`${loss} · ${getShare(loss)}`,
          color: index === 0 ? 'accent' : 'secondaryText',
        })),
      },
    },
  };
}

function createDifferenceStep(label: string, inside: Quantity, outsideF: number): Step {
  return {
    label,
    value: toQuantity(inside.value - outsideF, 'deltaF'),
    formula: richText`From ${inside} down to ${toQuantity(outsideF, 'degF')}`,
  };
}

function createLossStep({ surface, difference, loss }: SurfaceLoss): Step {
  return {
    label: surface.name,
    value: loss,
    formula: richText`${toQuantity(surface.areaSqFt, 'sqFt')} × ${difference} ÷ ${toQuantity(getSurfaceR(surface), 'r')}`,
  };
}

function listTotals(surfaces: Surface[]): Estimate['totals'] {
  const areaSqFt = surfaces.reduce((sum, surface) => sum + surface.areaSqFt, 0);
  const conductance = surfaces.reduce((sum, surface) => sum + surface.areaSqFt / getSurfaceR(surface), 0);
  return [
    { label: 'Total area', value: toQuantity(areaSqFt, 'sqFt') },
    { label: 'Average R-value', value: toQuantity(areaSqFt / conductance, 'r') },
  ];
}

function suggestSurfaceRows(surfaces: Surface[]): Estimate['suggestions'] {
  const rows = surfaces.map(({ name, surfaceType, areaSqFt, insulationR, outsideF }) => ({
    name,
    surfaceType,
    insulationR,
    area: createAreaValue(areaSqFt),
    outsideF: outsideF ?? null,
  }));
  return {
    title: 'Not a plain box?',
    items: [
      {
        label: 'Edit surface by surface',
        detail: 'Keep these areas, then add a wing or type your own R-values',
        patch: { mode: 'surfaces', surfaces: rows },
      },
    ],
  };
}
