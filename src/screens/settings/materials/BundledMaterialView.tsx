import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/controls/Banner';
import { Button } from '../../../components/controls/Button';
import { Card, ListCard } from '../../../components/controls/Card';
import { DataTable } from '../../../components/controls/DataTable';
import { ListRow } from '../../../components/controls/ListRow';
import { Screen } from '../../../components/controls/Screen';
import { SectionHeader } from '../../../components/controls/SectionHeader';
import { Totals } from '../../../components/results/Totals';
import { useFormatText, useUnitSystem } from '../../../context/theme/UnitSystemContext';
import { getFillDepths } from '../../../utils/calculators/shared/looseFill';
import type { ChartRow, LooseFillMaterial } from '../../../utils/data/looseFillMaterials';
import { FIBER_NAMES } from '../../../utils/materials/materialFields';
import { formatQuantityParts } from '../../../utils/units/format';
import { toQuantity } from '../../../utils/units/quantity';
import { getUnitNotation } from '../../../utils/units/units';
import { FiberTile } from './FiberTile';

/** A bundled material, which can be read and duplicated but not changed. */
export function BundledMaterialView({
  material,
  onDuplicate,
}: {
  material: LooseFillMaterial;
  onDuplicate(): void;
}): ReactNode {
  const formatText = useFormatText();
  const unitSystem = useUnitSystem();
  const { name, fiber, edition, bagWeightLb, rPerInch, settlingPct, chart } = material;

  function listCells(row: ChartRow): string[] {
    const { installedDepthIn, settledDepthIn } = getFillDepths(material, row.rValue, row);
    return [
      formatText(toQuantity(row.rValue, 'r')),
      formatQuantityParts(toQuantity(row.sqFtPerBag, 'sqFtPerBag'), unitSystem).figure,
      formatText(toQuantity(installedDepthIn, 'depthIn')),
      formatText(toQuantity(settledDepthIn, 'depthIn')),
    ];
  }

  return (
    <Screen footer={<Button variant="primary" icon={Copy} label="Duplicate and edit" onPress={onDuplicate} />}>
      <ListCard>
        <ListRow
          title={name}
          subtitle={edition ? `Chart edition ${edition}` : 'Generic chart'}
          leading={<FiberTile fiber={fiber} />}
        />
      </ListCard>
      <Banner
        tone="info"
        title="Check your bag"
        body={
          edition
            ? 'Makers revise their charts. If your bag differs, it governs.'
            : 'These are typical figures. The chart on your bag governs.'
        }
      />
      <Totals
        figures={[
          { label: 'Fiber', value: FIBER_NAMES[fiber] },
          { label: 'Bag weight', value: toQuantity(bagWeightLb, 'lb') },
          { label: 'Rating', value: toQuantity(rPerInch, 'rPerIn') },
          { label: 'Settling', value: toQuantity(settlingPct, 'percent') },
        ]}
      />
      <SectionHeader title="Coverage chart" />
      <Card>
        <DataTable
          columns={[
            { title: 'R-value' },
            { title: getUnitNotation('sqFtPerBag', unitSystem).suffix as string },
            { title: 'Installed' },
            { title: 'Settled' },
          ]}
          rows={chart.map(row => ({ cells: listCells(row) }))}
        />
      </Card>
    </Screen>
  );
}
