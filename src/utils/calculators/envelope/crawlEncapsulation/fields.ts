import type { Area } from '../../../forms/area';
import type { FieldGroup } from '../../../forms/fields';
import { richText, toQuantity } from '../../../units/quantity';
import {
  createBoardAnchorFields,
  createBoardTapeFields,
  type BoardAnchorInputs,
  type BoardTapeInputs,
} from '../../shared/boardAccessories';
import { createCountField, createTargetField, createWasteField } from '../../shared/commonFields';
import { createBoardFields, createSheetFields, type BoardInputs, type SheetInputs } from '../../shared/rigidBoard';
import {
  createLapField,
  createRollSizeField,
  createSheetingTapeField,
  DEFAULT_LAP_IN,
  DEFAULT_SHEETING_WASTE_PCT,
  type PolyethyleneRollSize,
  type SheetingTapeInputs,
} from '../../shared/sheeting';
import { createPinFields, type PinInputs } from './barrierPins';

export interface CrawlInputs
  extends BoardInputs, SheetInputs, BoardTapeInputs, BoardAnchorInputs, SheetingTapeInputs, PinInputs {
  area: Area;
  /** Undefined takes the perimeter of a rectangular floor. */
  perimeterFt?: number;
  wallHeightFt: number;
  pierCount: number;
  pierWidthIn: number;
  ventCount: number;
  targetR: number;
  thicknessMil: string;
  rollSize: PolyethyleneRollSize;
  termiteGapIn: number;
  turnUpIn: number;
  lapIn: number;
  wastePct: number;
}

/** IRC R408.3. */
const MIN_TURN_UP_IN = 6;

/** Undefined unless the floor is one rectangle. */
export function getRectangle(area?: Area): { lengthFt: number; widthFt: number } | undefined {
  const [section, ...otherSections] = area?.sections ?? [];
  return section?.shape === 'rectangle' && otherSections.length === 0 ? section : undefined;
}

export const CRAWL_GROUPS: FieldGroup<CrawlInputs>[] = [
  {
    fields: [
      { kind: 'area', key: 'area', label: 'Crawl space floor' },
      {
        kind: 'number',
        key: 'wallHeightFt',
        label: 'Wall height',
        hint: 'Ground to sill',
        unit: 'ft',
        layout: 'row',
        max: 12,
      },
      {
        kind: 'number',
        key: 'perimeterFt',
        label: 'Perimeter',
        hint: 'All foundation walls',
        unit: 'ft',
        layout: 'row',
        isOptional: true,
        max: 10_000,
        getGuidance: ({ area }) => {
          const rectangle = getRectangle(area);
          return { prefill: rectangle && 2 * (rectangle.lengthFt + rectangle.widthFt) };
        },
      },
      createCountField('pierCount', 'Piers'),
      {
        kind: 'number',
        key: 'pierWidthIn',
        label: 'Pier width',
        unit: 'in',
        layout: 'row',
        defaultValue: 16,
        min: 2,
        max: 60,
        isVisible: ({ pierCount = 0 }) => pierCount > 0,
      },
      createCountField('ventCount', 'Vents to close'),
    ],
  },
  {
    title: 'Walls',
    fields: [
      { ...createTargetField<CrawlInputs>('crawl', 10, [5, 10, 15, 20]), min: 0 },
      ...createBoardFields<CrawlInputs>('xps', 2),
    ],
  },
  {
    title: 'Ground barrier',
    fields: [
      {
        kind: 'choice',
        key: 'thicknessMil',
        label: 'Barrier thickness',
        defaultValue: '10',
        options: ['6', '10', '12', '20'].map(value => ({ value, label: `${value} mil` })),
      },
      createRollSizeField('12x100'),
    ],
  },
  {
    isAdvanced: true,
    title: 'Barrier, tape and pins',
    fields: [
      {
        kind: 'number',
        key: 'termiteGapIn',
        label: 'Termite gap',
        hint: 'Bare wall under the sill',
        unit: 'in',
        layout: 'row',
        defaultValue: 3,
        min: 0,
        max: 24,
      },
      {
        kind: 'number',
        key: 'turnUpIn',
        label: 'Turn-up',
        hint: 'Barrier on walls and piers',
        unit: 'in',
        layout: 'row',
        defaultValue: MIN_TURN_UP_IN,
        min: MIN_TURN_UP_IN,
        max: 144,
        minMessage: richText`Code needs the barrier at least ${toQuantity(MIN_TURN_UP_IN, 'in')} up the wall`,
      },
      {
        ...createLapField<CrawlInputs>(),
        min: DEFAULT_LAP_IN,
        minMessage: richText`Code needs laps of at least ${toQuantity(DEFAULT_LAP_IN, 'in')}`,
      },
      { ...createWasteField<CrawlInputs>(DEFAULT_SHEETING_WASTE_PCT), label: 'Barrier waste' },
      createSheetingTapeField(),
      ...createPinFields<CrawlInputs>(),
    ],
  },
  {
    isAdvanced: true,
    title: 'Board, tape and anchors',
    fields: [
      ...createSheetFields<CrawlInputs>(),
      ...createBoardTapeFields<CrawlInputs>(),
      ...createBoardAnchorFields<CrawlInputs>(),
    ],
  },
];
