import { FRAMING_MEMBERS, FRAMING_THICKNESS_IN } from '../../../data/framing';
import type { WoolCavityGeometry } from '../../../diagrams/woolCavity';
import { createAreaValue } from '../../../forms/area';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { ComparisonTable, Estimate, InputError, Installation, NextStep, Notice } from '../../estimate';
import { takeOffBattPackages } from '../../shared/battChoice';
import { getBattName } from '../../shared/battFit';
import { CLEARANCE_NOTICES } from '../../shared/ceilingAccessories';
import { getCodeBadge } from '../../shared/codeCheck';
import { measureNetWall } from '../../shared/openings';
import { addWaste, createAreaStep, createPackageSumSteps, type Takeoff } from '../../shared/packages';
import { takeOffAcousticBatts } from '../common/acousticBatts';
import { describeCost } from '../../shared/describeCost';
import { FIBER_SAFETY_NOTICE } from '../common/fiberSafety';
import { getSelectedStack, getStockPackage, listBattStacks, listStackBatts, type BattStack } from './battStacks';
import { WOOL_LOCATIONS, type MineralWoolInputs } from './inputs';

const MAX_COMPARED_STACK_COUNT = 4;

/** Bags of the thermal or acoustic batts that fit a cavity. Mineral wool is never compressed. */
export function calculateMineralWool(
  inputs: MineralWoolInputs,
  context: CalculationContext,
): Estimate<WoolCavityGeometry> | InputError {
  const { location, spacing } = inputs;
  const net = measureNetWall(inputs);
  if (net.kind === 'input-error') {
    return net;
  }
  const stacks = listBattStacks(inputs);
  const stack = getSelectedStack(inputs);
  const member = FRAMING_MEMBERS[inputs.framingSize];
  const spacingIn = Number(spacing);
  const waste = addWaste(net.areaSqFt, inputs.wastePct);
  const takeoff = takeOffStack(stack, inputs, waste.areaSqFt);
  const bags = toQuantity(takeoff.bagCount, 'bag');
  const thickness = toQuantity(stack.thicknessIn, 'fractionIn');
  const isThermal = stack.rValue > 0;
  const { widthIn } = getStockPackage(stack.layers[0]?.batt, spacing);
  return {
    kind: 'estimate',
    summary: {
      value: bags,
      caption: 'of mineral wool',
      detail: richText`${stack.name}, ${toQuantity(widthIn, 'fractionIn')} wide`,
      badge: isThermal ? getCodeBadge(context, location, stack.rValue, inputs.continuousR) : undefined,
    },
    synopsis: richText`${isThermal ? toQuantity(stack.rValue, 'r') : 'Acoustic'} · ${toQuantity(net.areaSqFt, 'sqFt')} · ${bags}`,
    steps: [
      { label: 'Cavity depth', value: toQuantity(member.depthIn, 'fractionIn'), formula: `${member.name} framing` },
      {
        label: 'Batts that fit',
        value: isThermal ? toQuantity(stack.rValue, 'r') : thickness,
        formula: richText`${stack.name}${isThermal ? richText`, ${thickness} thick` : ''}, uncompressed`,
      },
      {
        label: 'Bay width',
        value: toQuantity(spacingIn - FRAMING_THICKNESS_IN, 'fractionIn'),
        formula: richText`${toQuantity(spacingIn, 'in')} o.c. − ${toQuantity(FRAMING_THICKNESS_IN, 'fractionIn')} framing`,
      },
      ...(location === 'wall' ? net.steps : [createAreaStep('Area', inputs.area)]),
      ...waste.steps,
      ...takeoff.steps,
    ],
    totals: [
      { label: 'R-value', value: isThermal ? toQuantity(stack.rValue, 'r') : 'Not rated' },
      { label: 'Thickness', value: thickness },
    ],
    lineItems: [
      ...takeoff.lineItems,
      {
        productKey: 'insulation-knife',
        name: 'Serrated insulation knife',
        quantity: Number(inputs.needsKnife),
        unit: 'each',
      },
    ],
    notices: listWoolNotices(inputs, stack, member.depthIn),
    tables: stacks.length > 1 ? [compareStacks(stacks, inputs, waste.areaSqFt, context)] : undefined,
    nextSteps: isThermal ? [createVaporStep(inputs, net.areaSqFt)] : undefined,
    installations: listInstallations(stack, inputs, net.areaSqFt),
    geometry: {
      surface: location,
      member,
      spacingIn,
      layers: stack.layers.map(({ thicknessIn, batt }) => ({ thicknessIn, rValue: batt?.rValue })),
    },
  };
}

/** Two layers of the same batt are bought together. Typed bag areas belong to the selected stack. */
function takeOffStack(stack: BattStack, inputs: MineralWoolInputs, areaSqFt: number): Takeoff & { bagCount: number } {
  const { spacing } = inputs;
  const labelAreasSqFt = stack.id === inputs.stackId ? [inputs.packageAreaSqFt, inputs.secondPackageAreaSqFt] : [];
  const batts = listStackBatts(stack);
  const layersPerBatt = stack.layers.length / batts.length;
  const battSqFt = areaSqFt * layersPerBatt;
  const parts = batts.map((batt, index) => {
    const packageAreaSqFt = labelAreasSqFt[index];
    if (!batt) {
      return takeOffAcousticBatts(spacing, battSqFt, packageAreaSqFt);
    }
    const part = takeOffBattPackages(batt, battSqFt, { spacingIn: Number(spacing), wastePct: 0, packageAreaSqFt });
    const label = richText`${toQuantity(batt.rValue, 'r')} batts to buy`;
    return { ...part, steps: part.steps.map(step => ({ ...step, label })) };
  });
  const doublingStep = {
    label: 'Both layers',
    value: toQuantity(battSqFt, 'sqFt'),
    formula: richText`${toQuantity(areaSqFt, 'sqFt')} × ${layersPerBatt}`,
  };
  const bagCounts = parts.map(({ packageCount }) => packageCount);
  return {
    bagCount: bagCounts.reduce((sum, count) => sum + count, 0),
    steps: [
      ...(layersPerBatt > 1 ? [doublingStep] : []),
      ...parts.flatMap(({ steps }) => steps),
      ...createPackageSumSteps('Bags to buy', bagCounts, 'bag'),
    ],
    lineItems: parts.flatMap(({ lineItems }) => lineItems),
  };
}

function compareStacks(
  stacks: BattStack[],
  inputs: MineralWoolInputs,
  areaSqFt: number,
  context: CalculationContext,
): ComparisonTable {
  const rows = stacks
    .filter(({ id }, index) => index < MAX_COMPARED_STACK_COUNT || id === inputs.stackId)
    .map(stack => {
      const { bagCount, lineItems } = takeOffStack(stack, inputs, areaSqFt);
      return {
        label: stack.name,
        isSelected: stack.id === inputs.stackId,
        patch: { stackId: stack.id },
        cells: [
          toQuantity(stack.thicknessIn, 'fractionIn'),
          stack.rValue > 0 ? toQuantity(stack.rValue, 'r') : '—',
          toQuantity(bagCount, 'number'),
          describeCost(lineItems, context),
        ],
      };
    });
  return {
    title: 'What fits this cavity',
    columns: ['Thickness', 'R-value', 'Bags', 'Cost'],
    rows,
    footnote: 'Tap a row to switch. Costs come from your price book.',
  };
}

function listWoolNotices({ location, framingSize }: MineralWoolInputs, stack: BattStack, depthIn: number): Notice[] {
  const notices: Notice[] = [];
  if (stack.rValue === 0) {
    notices.push({
      tone: 'warning',
      title: 'For inside walls and floors only',
      body: 'Acoustic batts carry no R rating and do not count toward the energy code.',
    });
  } else if (depthIn - stack.thicknessIn >= 1) {
    notices.push({
      tone: 'info',
      title: richText`${toQuantity(depthIn - stack.thicknessIn, 'fractionIn')} of the cavity stays empty`,
      body: 'Keep the batts tight to the heated side, so that cold air cannot pass behind them.',
    });
  }
  if (location === 'attic' && stack.rValue > 0) {
    notices.push({
      tone: 'warning',
      title: 'Not for bays under a roof deck',
      body: 'This leaves no vent gap. Use the cathedral ceiling calculator for rafters.',
    });
  }
  if (framingSize.startsWith('i-')) {
    notices.push({
      tone: 'info',
      title: 'I-joist bays are wider',
      body: 'Order full-width batts that reach the webs, or the edges stay open.',
    });
  }
  return [...notices, FIBER_SAFETY_NOTICE, ...(location === 'attic' ? CLEARANCE_NOTICES : [])];
}

function createVaporStep({ location, framingSize, continuousR }: MineralWoolInputs, areaSqFt: number): NextStep {
  return {
    label: 'Check the vapor barrier',
    detail: 'Mineral wool has no facing',
    calculatorKey: 'vapor-barrier',
    values: {
      area: createAreaValue(areaSqFt),
      assembly: location === 'attic' ? 'ceiling' : location,
      studSize: framingSize === '2x4' ? '2x4' : '2x6',
      continuousR,
    },
  };
}

function listInstallations({ layers }: BattStack, { location }: MineralWoolInputs, areaSqFt: number): Installation[] {
  return layers
    .flatMap(({ batt }) => batt ?? [])
    .map(batt => ({
      part: WOOL_LOCATIONS[location].name,
      product: getBattName(batt),
      areaSqFt,
      rValue: batt.rValue,
      thicknessIn: batt.thicknessIn,
      isFromLabel: true,
    }));
}
