import { BOARDS, type BoardType, type StockBoard } from '../../../data/boards';
import { roundToDecimals } from '../../../units/rounding';

/** Polyiso is derated below this design temperature, and not at it. */
export const POLYISO_DERATE_BELOW_F = 40;
export const POLYISO_DERATE_PCT = 10;
const LAYER_COUNTS = [1, 2, 3];

/** Layers of one stock board. */
export interface BoardStack {
  boardType: BoardType;
  board: StockBoard;
  layerCount: number;
  thicknessIn: number;
  labelR: number;
  /** `labelR`, less the cold-weather derate where it applies. */
  designR: number;
  isDerated: boolean;
}

export function createBoardStack(
  boardType: BoardType,
  board: StockBoard,
  layerCount: number,
  designTemperatureF: number,
): BoardStack {
  const labelR = roundToDecimals(board.rValue * layerCount, 2);
  const isDerated = boardType === 'polyiso' && designTemperatureF < POLYISO_DERATE_BELOW_F;
  return {
    boardType,
    board,
    layerCount,
    thicknessIn: board.thicknessIn * layerCount,
    labelR,
    designR: isDerated ? roundToDecimals(labelR * (1 - POLYISO_DERATE_PCT / 100), 2) : labelR,
    isDerated,
  };
}

/** Returns the thinnest stack in the fewest layers that `isSufficient` accepts. */
export function findThinnestStack(
  boardType: BoardType,
  designTemperatureF: number,
  isSufficient: (stack: BoardStack) => boolean,
): BoardStack | undefined {
  for (const layerCount of LAYER_COUNTS) {
    for (const board of BOARDS[boardType].stock) {
      const stack = createBoardStack(boardType, board, layerCount, designTemperatureF);
      if (isSufficient(stack)) {
        return stack;
      }
    }
  }
  return undefined;
}
