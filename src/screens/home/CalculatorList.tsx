import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { CalculatorRow } from '../../components/controls/CalculatorRow';
import { ListCard } from '../../components/controls/Card';
import type { Calculator } from '../../utils/calculators/calculator';

export function CalculatorList({ calculators }: { calculators: Calculator[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <ListCard>
      {calculators.map(calculator => (
        <CalculatorRow
          key={calculator.key}
          calculator={calculator}
          onPress={() => navigation.navigate('Calculator', { calculatorKey: calculator.key })}
        />
      ))}
    </ListCard>
  );
}
