import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../context/theme/ThemeContext';
import { SPACING } from '../../context/theme/tokens';
import { useUnitSystem } from '../../context/theme/UnitSystemContext';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import {
  getFactorField,
  PRICE_FIELD,
  type PriceFormErrors,
  type PriceFormValues,
  type PriceTarget,
} from '../../utils/pricing/priceForm';
import { getPackageNames, isUsuallyBulk, normalizeUnit } from '../../utils/pricing/priceUnits';
import type { UnitSystem } from '../../utils/units/units';
import { Chips } from '../controls/Chips';
import { Text } from '../controls/Text';
import { NumberInput } from '../fields/NumberInput';
import { TextInputField } from '../fields/TextInputField';

const MIN_INPUT_WIDTH = 110;
const OTHER_UNIT = '(other)';
const COMMON_UNITS = ['bag', 'each', 'roll', 'sheet', 'box'];
const AREA_UNITS: Record<UnitSystem, string[]> = { us: ['sq ft', '1,000 sq ft'], metric: ['m²'] };

interface PriceFieldsProps {
  target: PriceTarget;
  values: PriceFormValues;
  errors: PriceFormErrors;
  onChange(changes: Partial<PriceFormValues>): void;
}

function listUnitChoices({ item, lineItem }: PriceTarget, unitSystem: UnitSystem): string[] {
  const packageUnits = lineItem ? [lineItem.unit] : COMMON_UNITS;
  const areaUnits = lineItem && lineItem.packageAreaSqFt === undefined ? [] : AREA_UNITS[unitSystem];
  return [...new Set([...packageUnits, ...areaUnits, ...(item ? [normalizeUnit(item.unit)] : [])])];
}

export function PriceFields({ target, values, errors, onChange }: PriceFieldsProps): ReactNode {
  const unitChoices = listUnitChoices(target, useUnitSystem());
  const cellStyle = { flexGrow: 1, flexBasis: MIN_INPUT_WIDTH * useFontScale() };
  const [isOtherUnit, setIsOtherUnit] = useState(() => !unitChoices.includes(normalizeUnit(values.unit)));
  const factorField = getFactorField(values, target);
  const packageNames = getPackageNames(target.lineItem?.unit ?? 'each');
  const sizeLabel = `One “${normalizeUnit(values.unit)}” is`;
  // A factor belongs to one unit, so a change of unit asks for it again.
  const changeUnit = (unit: string): void => onChange({ unit, factor: null, isBulkUnit: isUsuallyBulk(unit) });
  const selectedUnit = isOtherUnit ? OTHER_UNIT : normalizeUnit(values.unit);

  function chooseUnit(unit: string): void {
    if (unit !== selectedUnit) {
      setIsOtherUnit(unit === OTHER_UNIT);
      changeUnit(unit === OTHER_UNIT ? '' : unit);
    }
  }

  return (
    <>
      <TextInputField
        label="Name"
        value={values.name}
        onChangeText={name => onChange({ name })}
        error={errors.name}
        placeholder="Cellulose, 25 lb bag"
        maxLength={MAX_NAME_LENGTH}
        autoFocus={values.name === ''}
      />
      <View style={styles.row}>
        <View style={cellStyle}>
          <NumberInput
            field={PRICE_FIELD}
            value={values.price}
            onChange={price => onChange({ price })}
            error={errors.price}
            autoFocus={values.name !== '' && values.price === null}
          />
        </View>
        <View style={cellStyle}>
          <TextInputField
            label="SKU (optional)"
            value={values.sku}
            onChangeText={sku => onChange({ sku })}
            error={errors.sku}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </View>
      </View>
      <View style={styles.field}>
        <Text variant="caption">Priced per</Text>
        <Chips
          label="Priced per"
          options={[...unitChoices.map(unit => ({ value: unit, label: unit })), { value: OTHER_UNIT, label: 'Other' }]}
          value={selectedUnit}
          onChange={chooseUnit}
        />
      </View>
      {isOtherUnit && (
        <TextInputField
          label="Unit"
          value={values.unit}
          onChangeText={changeUnit}
          error={errors.unit}
          placeholder="bundle"
          maxLength={MAX_NAME_LENGTH}
          autoCapitalize="none"
          autoFocus
        />
      )}
      {factorField && (
        <>
          <View style={styles.field}>
            <Text variant="caption">{sizeLabel}</Text>
            <Chips
              label={sizeLabel}
              options={[
                { value: 'part', label: `One ${packageNames.singular} or less` },
                { value: 'bulk', label: `Several ${packageNames.plural}` },
              ]}
              value={values.isBulkUnit ? 'bulk' : 'part'}
              onChange={size => onChange({ isBulkUnit: size === 'bulk' })}
            />
          </View>
          <NumberInput
            field={factorField}
            value={values.factor}
            onChange={factor => onChange({ factor })}
            error={errors.factor}
            hint="Type 1 if they are the same."
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { gap: SPACING.xs },
});
