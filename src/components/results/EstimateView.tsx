import type { ReactNode } from 'react';
import { useFormatText } from '../../context/theme/UnitSystemContext';
import type { FormCalculator } from '../../utils/calculators/calculator';
import type { Estimate, NextStep } from '../../utils/calculators/estimate';
import { DISCLAIMER } from '../../utils/data/disclaimer';
import type { FormValues } from '../../utils/forms/fields';
import { Banner } from '../controls/Banner';
import { ListCard } from '../controls/Card';
import { ListRow } from '../controls/ListRow';
import { SectionHeader } from '../controls/SectionHeader';
import { Text } from '../controls/Text';
import { Chain } from './Chain';
import { ComparisonCard } from './ComparisonCard';
import { SuggestionList } from './SuggestionList';
import { SummaryCard } from './SummaryCard';
import { Totals } from './Totals';

export interface EstimateViewProps {
  estimate: Estimate;
  drawDiagram: FormCalculator['drawDiagram'];
  /** The priced line items. */
  purchases: ReactNode;
  onApplyPatch(patch: FormValues): void;
  onOpenNextStep(nextStep: NextStep): void;
}

export function EstimateView({
  estimate,
  drawDiagram,
  purchases,
  onApplyPatch,
  onOpenNextStep,
}: EstimateViewProps): ReactNode {
  const formatText = useFormatText();
  const { suggestions, nextSteps = [], tables = [] } = estimate;
  return (
    <>
      <SummaryCard summary={estimate.summary} geometry={estimate.geometry} drawDiagram={drawDiagram} />
      <Chain steps={estimate.steps} />
      {suggestions && (
        <>
          <SectionHeader title={formatText(suggestions.title)} />
          <SuggestionList suggestions={suggestions.items} onApply={onApplyPatch} />
        </>
      )}
      <Totals figures={estimate.totals} />
      {estimate.notices.map(({ tone, title, body }, index) => (
        <Banner key={index} tone={tone} title={formatText(title)} body={formatText(body)} />
      ))}
      {estimate.lineItems.length > 0 && (
        <>
          <SectionHeader title="What to buy" />
          {purchases}
        </>
      )}
      {tables.map((table, index) => (
        <ComparisonCard key={index} table={table} onApply={onApplyPatch} />
      ))}
      {nextSteps.length > 0 && (
        <>
          <SectionHeader title="Next" />
          <ListCard>
            {nextSteps.map(nextStep => (
              <ListRow
                key={nextStep.label}
                title={nextStep.label}
                subtitle={formatText(nextStep.detail)}
                onPress={() => onOpenNextStep(nextStep)}
              />
            ))}
          </ListCard>
        </>
      )}
      <Text variant="caption">{DISCLAIMER}</Text>
    </>
  );
}
