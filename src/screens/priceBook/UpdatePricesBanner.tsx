import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/controls/Banner';
import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { Divider } from '../../components/controls/Card';
import { ListRow } from '../../components/controls/ListRow';
import { Sheet } from '../../components/controls/Sheet';
import { useShowToast } from '../../components/controls/Toast';
import { useSheet } from '../../components/controls/useSheet';
import { Amount } from '../../components/prices/PriceRow';
import { useAppSelector } from '../../context/store/hooks';
import { selectPriceIndex } from '../../context/store/useCalculationContext';
import { SPACING } from '../../context/theme/tokens';
import { formatUnitPrice } from '../../utils/pricing/priceUnits';
import { applyCurrentPrices, listPriceDifferences, type PriceDifference } from '../../utils/pricing/projectPrices';
import { calculateProjectTotals } from '../../utils/pricing/projectTotals';
import type { Project } from '../../utils/records/project';
import { formatCents, formatCount, formatText } from '../../utils/units/format';
import { toQuantity } from '../../utils/units/quantity';
import { useChangeProject } from '../projects/useProject';

/** Offers the price book's prices where they differ from the project's. Renders nothing when none differs. */
export function UpdatePricesBanner({ project }: { project: Project }): ReactNode {
  const prices = useAppSelector(selectPriceIndex);
  const changeProject = useChangeProject();
  const showToast = useShowToast();
  const sheet = useSheet();
  const differences = listPriceDifferences(project, prices);
  if (differences.length === 0) {
    return null;
  }
  const updatedProject = applyCurrentPrices(project, prices);

  /** Reverts only the calculations that have not been edited since the update. */
  function undoUpdate(): void {
    changeProject(project.id, ({ calculations }) => ({
      calculations: calculations.map(
        calculation => project.calculations[updatedProject.calculations.indexOf(calculation)] ?? calculation,
      ),
    }));
  }

  function updatePrices(): void {
    changeProject(project.id, () => ({ calculations: updatedProject.calculations }));
    const message = `Updated ${formatCount(differences.length, 'price')}`;
    showToast({ message, action: { label: 'Undo', onPress: undoUpdate } });
  }

  return (
    <>
      <Banner
        tone="info"
        title={`${formatCount(differences.length, 'price')} changed in your price book`}
        body="This job keeps its saved prices until you update them."
      >
        <Button variant="link" label="Update prices" onPress={sheet.open} style={styles.link} />
      </Banner>
      <Sheet {...sheet.props} title="Update prices">
        <View>
          {differences.map((difference, index) => (
            <DifferenceRow key={index} {...difference} />
          ))}
          <Divider />
          <ListRow
            title="Quote total"
            trailing={
              <Amount
                text={formatCents(calculateProjectTotals(updatedProject).totalCents)}
                caption={`was ${formatCents(calculateProjectTotals(project).totalCents)}`}
              />
            }
          />
        </View>
        <ButtonRow>
          <Button label="Keep saved prices" onPress={() => sheet.close()} />
          <Button label="Use new prices" variant="primary" onPress={() => sheet.close(updatePrices)} />
        </ButtonRow>
      </Sheet>
    </>
  );
}

function DifferenceRow({ name, quantity, unit, savedPriceDollars, currentPriceDollars }: PriceDifference): ReactNode {
  const caption = savedPriceDollars === null ? 'had no price' : `was ${formatUnitPrice(savedPriceDollars)}`;
  return (
    <ListRow
      title={name}
      subtitle={formatText(toQuantity(quantity, unit), 'us')}
      trailing={<Amount text={formatUnitPrice(currentPriceDollars)} caption={caption} />}
    />
  );
}

const styles = StyleSheet.create({ link: { marginBottom: -SPACING.md } });
