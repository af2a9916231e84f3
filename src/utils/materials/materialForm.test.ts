import { createContext, formatUs } from '../../../test/support/calculate';
import { BUNDLED_MATERIALS, looseFillMaterialSchema } from '../data/looseFillMaterials';
import type { FormValues } from '../forms/fields';
import { getWeightWarning } from './chartChecks';
import { createMaterialGroups, getCoverageKey } from './materialFields';
import { createCopyValues, parseMaterialForm, switchCoverageKey } from './materialForm';

function parseValues(changes: FormValues) {
  const values: FormValues = {
    name: 'Store brand',
    bagWeightLb: 25,
    chart: [{ rValue: 49, sqFtPerBag: 14 }],
    ...changes,
  };
  const fields = createMaterialGroups(getCoverageKey(values), values.hasDepths === true, 'us').flatMap(
    group => group.fields,
  );
  return parseMaterialForm('new', fields, values, createContext());
}

function listErrors(changes: FormValues) {
  return parseValues(changes).issues.map(({ path, message }) => `${path}: ${formatUs(message)}`);
}

describe('a valid form', () => {
  test('sorts the chart by R', () => {
    const chart = [
      { rValue: 49, sqFtPerBag: 14 },
      { rValue: 19, sqFtPerBag: 44 },
    ];
    expect(parseValues({ chart }).material?.chart).toEqual([chart[1], chart[0]]);
  });

  test('takes R per inch and settling from the generic material of its fiber', () => {
    expect(parseValues({ fiber: 'fiberglass' }).material).toMatchObject({ rPerInch: 2.8, settlingPct: 0 });
  });

  test('stores 40 bags per 1,000 sq ft as 25 sq ft per bag', () => {
    const values = { coverageKey: 'bagsPerThousandSqFt', chart: [{ rValue: 49, bagsPerThousandSqFt: 40 }] };
    expect(parseValues(values).material?.chart).toEqual([{ rValue: 49, sqFtPerBag: 25 }]);
  });

  test('stores RSI 5.28 as the R-30 row', () => {
    const chart: FormValues[] = [{ rValue: { text: '5.28', unitSystem: 'metric' }, sqFtPerBag: 26 }];
    expect(parseValues({ chart }).material?.chart[0]?.rValue).toBe(30);
  });

  test.each(BUNDLED_MATERIALS)('a copy of $name keeps its chart and can be stored', bundled => {
    const { material } = parseValues(createCopyValues(bundled));
    expect(looseFillMaterialSchema.parse(material).chart).toEqual(bundled.chart);
  });
});

test('switching to bags per 1,000 sq ft converts each row: 1,000 ÷ 25 = 40', () => {
  const values = switchCoverageKey({ chart: [{ sqFtPerBag: 25 }, {}] }, 'bagsPerThousandSqFt');
  expect(values.chart).toMatchObject([{ bagsPerThousandSqFt: 40 }, { bagsPerThousandSqFt: null }]);
});

describe('field errors', () => {
  test('a repeated R-value', () => {
    const chart = [
      { rValue: 49, sqFtPerBag: 14 },
      { rValue: 49, sqFtPerBag: 15 },
    ];
    expect(listErrors({ chart })).toEqual(['chart.1.rValue: Row 1 already has this R-value']);
  });

  test('coverage that rises with R, whatever the order of the rows', () => {
    const chart = [
      { rValue: 49, sqFtPerBag: 30 },
      { rValue: 30, sqFtPerBag: 26 },
    ];
    expect(listErrors({ chart })).toEqual(['chart.0.sqFtPerBag: A bag must cover less here than at R-30']);
  });

  test('a settled depth above the installed depth', () => {
    const chart = [{ rValue: 49, sqFtPerBag: 14, installedDepthIn: 13, settledDepthIn: 14 }];
    expect(listErrors({ hasDepths: true, chart })).toEqual([
      'chart.0.settledDepthIn: It cannot be deeper than the installed depth',
    ]);
  });

  test('a settled depth without an installed depth', () => {
    const chart = [{ rValue: 49, sqFtPerBag: 14, settledDepthIn: 14 }];
    expect(listErrors({ hasDepths: true, chart })).toEqual(['chart.0.installedDepthIn: Type the installed depth too']);
  });

  test('a depth that falls as R rises', () => {
    const chart = [
      { rValue: 30, sqFtPerBag: 26, installedDepthIn: 9 },
      { rValue: 49, sqFtPerBag: 14, installedDepthIn: 1.4 },
    ];
    expect(listErrors({ hasDepths: true, chart })).toEqual([
      'chart.1.installedDepthIn: It must be deeper here than at R-30',
    ]);
  });

  test('the name of another material', () => {
    expect(listErrors({ name: ' cellulose ' })).toEqual(['name: Another material has this name']);
  });
});

describe('the weight warning', () => {
  test('25 lb over 25 sq ft is 1 lb per sq ft, too light for R-49 cellulose', () => {
    const { material } = parseValues({ chart: [{ rValue: 49, sqFtPerBag: 25 }] });
    expect(formatUs(getWeightWarning(material!)!)).toMatch('The R-49 row comes to 1 lb per sq ft');
  });

  test.each(BUNDLED_MATERIALS)('$name raises none', bundled => {
    expect(getWeightWarning(bundled)).toBeUndefined();
  });
});
