import { BOARD_TYPES, BOARDS } from '../../../data/boards';
import { getZoneName } from '../../../data/climateZones';
import { getCodeAlternatives } from '../../../data/codeMinimums';
import type { FormValues } from '../../../forms/fields';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import { isAtLeast } from '../../../units/rounding';
import type { CalculationContext } from '../../context';
import type { ComparisonRow, ComparisonTable, Estimate, Suggestion } from '../../estimate';
import { meetsAlternative } from '../../shared/codeCheck';
import { createSheetLineItem } from '../../shared/rigidBoard';
import { describeCost } from '../../shared/describeCost';
import { findThinnestStack, type BoardStack } from './boardStack';
import { BOARD_LOCATIONS, type RigidFoamInputs } from './inputs';

export function describeStack({ board, layerCount }: BoardStack): RichText {
  return richText`${layerCount > 1 ? `${layerCount} × ` : ''}${toQuantity(board.thicknessIn, 'fractionIn')}`;
}

function createStackPatch({ boardType, board, layerCount }: BoardStack): FormValues {
  return { boardType, boardThickness: String(board.thicknessIn), layerCount: String(layerCount) };
}

/** Compares the selected stack with the thinnest stack of each other type that matches its R in service. */
export function compareBoards(
  selected: BoardStack,
  sheetsPerLayer: number,
  { designTemperatureF, sheetSize }: RigidFoamInputs,
  context: CalculationContext,
): ComparisonTable {
  const rows = BOARD_TYPES.flatMap((boardType): ComparisonRow[] => {
    const isSelected = boardType === selected.boardType;
    const stack = isSelected
      ? selected
      : findThinnestStack(boardType, designTemperatureF, ({ designR }) => isAtLeast(designR, selected.designR));
    if (!stack) {
      return [];
    }
    const sheets = createSheetLineItem(
      boardType,
      stack.board.thicknessIn,
      sheetsPerLayer * stack.layerCount,
      sheetSize,
    );
    return [
      {
        label: BOARDS[boardType].name,
        isSelected,
        patch: createStackPatch(stack),
        cells: [
          describeStack(stack),
          toQuantity(stack.designR, 'r'),
          toQuantity(sheets.quantity, 'number'),
          describeCost([sheets], context),
        ],
      },
    ];
  });
  return {
    title: 'Boards that match this R',
    columns: ['Thickness', 'R-value', 'Sheets', 'Cost'],
    rows,
    footnote: richText`R-values at ${toQuantity(designTemperatureF, 'degF')}. Tap a board to switch. Costs come from your price book.`,
  };
}

/** Lists the thinnest stack of each type that meets the zone's minimum, when the selected one does not. */
export function suggestCodeStacks(
  selected: BoardStack,
  { location, cavityR, designTemperatureF }: RigidFoamInputs,
  { zone, codeEdition }: CalculationContext,
): Estimate['suggestions'] {
  if (zone === null) {
    return undefined;
  }
  const alternatives = getCodeAlternatives(zone, BOARD_LOCATIONS[location].assembly, codeEdition);
  const meetsCode = ({ labelR }: BoardStack): boolean =>
    alternatives.some(alternative => meetsAlternative(alternative, cavityR, labelR));
  if (meetsCode(selected)) {
    return undefined;
  }
  const items = BOARD_TYPES.flatMap(boardType => findThinnestStack(boardType, designTemperatureF, meetsCode) ?? []).map(
    (stack): Suggestion => ({
      label: richText`${describeStack(stack)} ${BOARDS[stack.boardType].name}`,
      detail: cavityR > 0 ? richText`With your ${toQuantity(cavityR, 'r')} cavity` : 'With no cavity insulation',
      value: toQuantity(stack.labelR, 'r'),
      patch: createStackPatch(stack),
    }),
  );
  return items.length > 0 ? { title: `Ways to meet ${getZoneName(zone)}, ${codeEdition} IECC`, items } : undefined;
}
