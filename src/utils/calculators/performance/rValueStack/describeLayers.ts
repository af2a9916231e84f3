import type { FormValues } from '../../../forms/fields';
import { parseForm } from '../../../forms/parseForm';
import { formatCount } from '../../../units/format';
import { richText, toQuantity, type RichText } from '../../../units/quantity';
import type { CalculationContext } from '../../context';
import { rValueStack } from '.';
import { sumR } from './framingPath';
import type { LayerRow } from './inputs';
import { rateLayer, type RatedLayer } from './rateLayer';

/** Returns "R-18 · 2 layers", or undefined while a layer is incomplete or invalid. */
export function describeLayers(layers: FormValues[], context: CalculationContext): RichText | undefined {
  const rows = parseForm(rValueStack.fields, { layers }, context).inputs.layers as LayerRow[] | undefined;
  const ratedLayers = rows?.map(rateLayer);
  return ratedLayers?.every((layer): layer is RatedLayer => layer !== undefined)
    ? richText`${toQuantity(sumR(ratedLayers), 'r')} · ${formatCount(ratedLayers.length, 'layer')}`
    : undefined;
}
