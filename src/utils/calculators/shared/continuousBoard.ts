import { BOARD_TYPES, BOARDS, type BoardType, type StockBoard } from '../../data/boards';
import type { SectionLayer } from '../../diagrams/layeredSection';
import type { ChoiceField, FieldGroup } from '../../forms/fields';
import { richText, toQuantity, type RichText } from '../../units/quantity';
import type { Installation, Step, Suggestion } from '../estimate';
import {
  createBoardTapeFields,
  createBoardTapeLineItem,
  createCapFastenerFields,
  createCapFastenerLineItem,
  type BoardTapeInputs,
  type CapFastenerInputs,
} from './boardAccessories';
import { showWhen } from './fieldBuilders';
import type { Takeoff } from './packages';
import { meetsRequirements, type Requirements } from './requirements';
import {
  createSheetFields,
  getBoardName,
  getBoardThicknessOptions,
  getStockBoard,
  takeOffSheets,
  type SheetInputs,
} from './rigidBoard';

export interface Board extends StockBoard {
  type: BoardType;
}

export type BoardOnFramingInputs = SheetInputs & BoardTapeInputs & CapFastenerInputs;

export interface OptionalBoardInputs extends BoardOnFramingInputs {
  boardType: BoardType | 'none';
  /** A stock thickness in inches, as a choice value. */
  boardThickness: string;
}

export function hasBoard({ boardType }: Partial<OptionalBoardInputs>): boolean {
  return boardType !== 'none';
}

export function createOptionalBoardFields<Inputs extends OptionalBoardInputs>(label: string): ChoiceField<Inputs>[] {
  const typeOptions = BOARD_TYPES.map(value => ({
    value,
    label: BOARDS[value].name,
    description: toQuantity(BOARDS[value].rPerInch, 'rPerIn'),
  }));
  return [
    {
      kind: 'choice',
      key: 'boardType',
      label,
      defaultValue: 'none',
      options: [{ value: 'none', label: 'None' }, ...typeOptions],
    },
    {
      kind: 'choice',
      key: 'boardThickness',
      label: 'Board thickness',
      defaultValue: '1',
      isVisible: hasBoard,
      getOptions: ({ boardType }: Partial<OptionalBoardInputs>) =>
        getBoardThicknessOptions(!boardType || boardType === 'none' ? 'xps' : boardType),
    },
  ];
}

/** The sheets, tape and cap fasteners of board over framing, shown while `isVisible` holds. */
export function createBoardOnFramingGroup<Inputs extends BoardOnFramingInputs>(
  isVisible: (inputs: Partial<Inputs>) => boolean,
): FieldGroup<Inputs> {
  return {
    isAdvanced: true,
    title: 'Board, tape and fasteners',
    fields: showWhen(isVisible, [
      ...createSheetFields<Inputs>(),
      ...createBoardTapeFields<Inputs>(),
      ...createCapFastenerFields<Inputs>(),
    ]),
  };
}

export function getBoard(type: BoardType, thickness: string): Board {
  return { type, ...getStockBoard(type, Number(thickness)) };
}

export function getOptionalBoard({ boardType, boardThickness }: OptionalBoardInputs): Board | undefined {
  return boardType === 'none' ? undefined : getBoard(boardType, boardThickness);
}

/** Returns "2 in XPS". */
export function describeBoard({ type, thicknessIn }: Board): RichText {
  return richText`${toQuantity(thicknessIn, 'fractionIn')} ${type === 'polyiso' ? 'polyiso' : BOARDS[type].name}`;
}

export function createBoardStep(label: string, board: Board): Step {
  return { label, value: toQuantity(board.rValue, 'r'), formula: richText`${describeBoard(board)}, label R` };
}

export function createBoardLayer(board: Board): SectionLayer {
  return {
    thicknessIn: board.thicknessIn,
    color: 'board',
    label: describeBoard(board),
    detail: richText`${toQuantity(board.rValue, 'r')} continuous`,
    labelColor: 'text',
  };
}

export function createBoardInstallation(part: string, board: Board, areaSqFt: number): Installation {
  const { type, thicknessIn, rValue } = board;
  return { part, product: getBoardName(type, thicknessIn), areaSqFt, rValue, thicknessIn, isFromLabel: true };
}

/** Sheets, tape and cap fasteners for board over framing. Empty without a board. */
export function takeOffBoardOnFraming(
  board: Board | undefined,
  areaSqFt: number,
  inputs: BoardOnFramingInputs,
): Takeoff {
  if (!board) {
    return { steps: [], lineItems: [] };
  }
  const { steps, lineItems, sheetCount } = takeOffSheets(board.type, board.thicknessIn, areaSqFt, inputs);
  return {
    steps,
    lineItems: [
      ...lineItems,
      createBoardTapeLineItem(sheetCount, inputs),
      createCapFastenerLineItem(sheetCount, inputs),
    ],
  };
}

/** Returns the thinnest stock board that meets both requirements over `cavityR`. */
export function findThinnestBoard(type: BoardType, requirements: Requirements, cavityR: number): Board | undefined {
  const stock = BOARDS[type].stock.find(({ rValue }) =>
    meetsRequirements(requirements, { cavityR, continuousR: rValue }),
  );
  return stock && { type, ...stock };
}

/** `position` completes the detail line: "outside the studs". */
export function suggestBoards(requirements: Requirements, cavityR: number, position: string): Suggestion[] {
  return (['xps', 'polyiso'] as const).flatMap(type => {
    const board = findThinnestBoard(type, requirements, cavityR);
    if (!board) {
      return [];
    }
    return {
      label: richText`Use ${describeBoard(board)}`,
      detail: richText`${toQuantity(board.rValue, 'r')} continuous ${position}`,
      value: toQuantity(cavityR + board.rValue, 'r'),
      patch: { boardType: type, boardThickness: String(board.thicknessIn) },
    };
  });
}
