import type { NumberField } from '../../forms/fields';
import { formatNumber } from '../../units/format';
import type { RichText } from '../../units/quantity';
import { roundToDecimals, roundUp } from '../../units/rounding';
import type { PackageUnit } from '../../units/units';
import type { LineItem } from '../estimate';
import { createIntegerField } from './fieldBuilders';

/** Small parts that are sold by count. */
export interface BoxedProduct {
  /** Of the stock package. */
  productKey: string;
  name: string;
  unit: 'box' | 'pack';
  stockCount: number;
}

/** A product that is sold by length. */
export interface LinearProduct {
  /** Of the stock length. */
  productKey: string;
  name: string;
  unit: PackageUnit;
  stockLengthFt: number;
}

/** A package of another size has another price, so any size but `stockSize` is part of the product key. */
export function getSizedProductKey<Size extends number | string>(
  productKey: string,
  size: Size,
  stockSize: Size,
): string {
  return size === stockSize ? productKey : `${productKey}/${size}`;
}

export function createBoxSizeField<Inputs>(
  key: keyof Inputs & string,
  label: string,
  { stockCount }: Pick<BoxedProduct, 'stockCount'>,
): NumberField<Inputs> {
  return createIntegerField(key, label, { defaultValue: stockCount, max: 50_000 });
}

/** Counts the whole packages of `countPerBox` that hold `count` parts. */
export function createBoxLineItem(product: BoxedProduct, count: number, countPerBox: number, note: RichText): LineItem {
  const { productKey, name, unit, stockCount } = product;
  return {
    productKey: getSizedProductKey(productKey, countPerBox, stockCount),
    name: `${name}, ${unit} of ${formatNumber(countPerBox, 0)}`,
    quantity: roundUp(count / countPerBox),
    unit,
    note,
  };
}

/** `quantity` packages of `packageLengthFt`, which the name and the key give to 0.1 ft. */
export function createLinearLineItem(
  product: LinearProduct,
  quantity: number,
  packageLengthFt: number,
  note?: RichText,
): LineItem {
  const { productKey, name, unit, stockLengthFt } = product;
  const labelLengthFt = roundToDecimals(packageLengthFt, 1);
  return {
    productKey: getSizedProductKey(productKey, labelLengthFt, stockLengthFt),
    name: `${name}, ${labelLengthFt} ft`,
    quantity,
    unit,
    note,
  };
}
