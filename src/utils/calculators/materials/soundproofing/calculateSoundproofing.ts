import { listSoundWallLayers, type SoundWallGeometry } from '../../../diagrams/soundWall';
import { richText, toQuantity } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import type { Badge, ComparisonTable, Estimate, InputError, Notice } from '../../estimate';
import { measureNetWall } from '../../shared/openings';
import { describeCost } from '../../shared/describeCost';
import type { Takeoff } from '../../shared/packages';
import { MAX_LUMBER_FT } from '../../shared/wallFraming';
import { FIBER_SAFETY_NOTICE } from '../common/fiberSafety';
import { sumBy } from '../common/sumBy';
import { formatStcRange, SOUND_ASSEMBLIES, type SoundAssembly, type SoundproofingInputs } from './inputs';
import { takeOffSoundWall } from './takeOffSoundWall';

const DWELLING_SEPARATION_STC = 50;
const ASSEMBLY_ENTRIES: [string, SoundAssembly][] = Object.entries(SOUND_ASSEMBLIES);

const TALL_WALL_NOTICE: Notice = {
  tone: 'warning',
  title: 'Framing lumber is not counted',
  body: richText`This wall is taller than the longest stud, ${toQuantity(MAX_LUMBER_FT, 'ft')}. Check the height, or have the framing designed.`,
};

/** The STC range of a preset wall assembly, and the materials that build it. */
export function calculateSoundproofing(
  inputs: SoundproofingInputs,
  context: CalculationContext,
): Estimate<SoundWallGeometry> | InputError {
  const net = measureNetWall(inputs);
  if (net.kind === 'input-error') {
    return net;
  }
  const assembly: SoundAssembly = SOUND_ASSEMBLIES[inputs.assembly];
  const takeoff = takeOffSoundWall(inputs, assembly, net.areaSqFt);
  const rating = `STC ${formatStcRange(assembly)}`;
  const geometry = createGeometry(inputs, assembly);
  const mayFallShort = inputs.isBetweenDwellings && assembly.stcRange[0] < DWELLING_SEPARATION_STC;
  const badge: Badge = mayFallShort
    ? { tone: 'warning', text: `Not sure to reach STC ${DWELLING_SEPARATION_STC}` }
    : { tone: 'success', text: `STC ${DWELLING_SEPARATION_STC} or better` };
  return {
    kind: 'estimate',
    summary: { value: rating, detail: assembly.name, badge: inputs.isBetweenDwellings ? badge : undefined },
    synopsis: richText`${rating} · ${toQuantity(net.areaSqFt, 'sqFt')} · ${toQuantity(takeoff.sheetCount, 'sheet')}`,
    steps: [
      {
        label: assembly.name,
        value: rating,
        formula: `${assembly.isVerified ? 'Published' : 'Typical'} range. An empty wall is STC 33`,
      },
      ...net.steps,
      ...takeoff.steps,
    ],
    totals: [
      { label: 'Wall thickness', value: toQuantity(measureThicknessIn(geometry), 'fractionIn') },
      { label: 'Loud speech is', value: describeSpeech(assembly) },
    ],
    lineItems: takeoff.lineItems,
    notices: [...(takeoff.isTooTallToFrame ? [TALL_WALL_NOTICE] : []), ...listSoundNotices(inputs, assembly)],
    tables: [compareAssemblies(inputs, net.areaSqFt, takeoff, context)],
    suggestions: mayFallShort ? suggestDwellingWalls() : undefined,
    geometry,
  };
}

function createGeometry(
  { spacing, drywallThickness }: SoundproofingInputs,
  assembly: SoundAssembly,
): SoundWallGeometry {
  const { framing, drywallLayerCount, decoupling, isDamped } = assembly;
  return {
    framing,
    drywallLayerCount,
    decoupling,
    isDamped,
    spacingIn: Number(spacing),
    drywallIn: Number(drywallThickness),
  };
}

function measureThicknessIn(geometry: SoundWallGeometry): number {
  return sumBy(listSoundWallLayers(geometry), ({ thicknessIn }) => thicknessIn);
}

/** Describes the low end of the range. */
function describeSpeech({ stcRange: [minStc] }: SoundAssembly): string {
  if (minStc >= 50) {
    return 'Barely heard';
  }
  return minStc >= 40 ? 'A murmur' : 'Still heard';
}

function compareAssemblies(
  inputs: SoundproofingInputs,
  netSqFt: number,
  selected: Takeoff,
  context: CalculationContext,
): ComparisonTable {
  return {
    title: 'Compare walls',
    columns: ['STC', 'Cost'],
    rows: ASSEMBLY_ENTRIES.map(([key, assembly]) => {
      const isSelected = key === inputs.assembly;
      const { lineItems } = isSelected ? selected : takeOffSoundWall(inputs, assembly, netSqFt);
      return {
        label: assembly.name,
        isSelected,
        patch: { assembly: key },
        cells: [formatStcRange(assembly), describeCost(lineItems, context)],
      };
    }),
    footnote:
      'Tap a wall to switch. Ratings do not add: two upgrades never give the sum of their gains. Staggered and double studs include their lumber.',
  };
}

function suggestDwellingWalls(): Estimate['suggestions'] {
  return {
    title: `Walls that start at STC ${DWELLING_SEPARATION_STC}`,
    items: ASSEMBLY_ENTRIES.filter(([, { stcRange }]) => stcRange[0] >= DWELLING_SEPARATION_STC).map(
      ([key, assembly]) => ({
        label: assembly.name,
        detail: assembly.framing === 'single' ? 'On the same studs' : 'Needs new framing',
        value: formatStcRange(assembly),
        patch: { assembly: key },
      }),
    ),
  };
}

function listSoundNotices({ openings, isBetweenDwellings }: SoundproofingInputs, assembly: SoundAssembly): Notice[] {
  const notices: Notice[] = [];
  if (isBetweenDwellings) {
    notices.push({
      tone: 'warning',
      title: 'Confirm with your code office',
      body: 'A wall between homes must copy a tested, fire-rated assembly exactly. These ranges are for planning.',
    });
  }
  if (openings.length > 0) {
    notices.push({
      tone: 'warning',
      title: 'A door or window sets the limit',
      body: 'The range is for the solid wall. Fit solid-core doors with seals, or most of the gain is lost.',
    });
  }
  if (assembly.decoupling) {
    notices.push({
      tone: 'warning',
      title: 'No screw may touch a stud',
      body: 'Screw the drywall to the channel only, and fix the channel to bare studs, never over old drywall.',
    });
  }
  if (assembly.framing !== 'single') {
    notices.push({
      tone: 'info',
      title: 'Keep the two rows apart',
      body: 'No stud, block, pipe or box may touch both rows. The lumber is for a wall that carries no load.',
    });
  }
  return [
    ...notices,
    {
      tone: 'info',
      title: 'Seal every edge',
      body: 'A small gap undoes the rating. Seal both faces, and keep outlets out of the same stud bay.',
    },
    FIBER_SAFETY_NOTICE,
  ];
}
