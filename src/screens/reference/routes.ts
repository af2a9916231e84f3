import { defineRoute } from '../navigation/routes';
import { ConvertersScreen } from './ConvertersScreen';
import { RValueChartScreen } from './RValueChartScreen';
import { SafetyGuideScreen } from './SafetyGuideScreen';
import { ZoneLookupScreen } from './ZoneLookupScreen';
import { ZoneTableScreen } from './ZoneTableScreen';

export const REFERENCE_ROUTES = [
  defineRoute('ZoneLookup', 'zone-lookup', 'Climate zone lookup', () => ZoneLookupScreen),
  defineRoute('RValueChart', 'r-values', 'R-value chart', () => RValueChartScreen),
  defineRoute('ZoneTable', 'zones', 'Climate zone table', () => ZoneTableScreen),
  defineRoute('SafetyGuide', 'safety', 'Safety guide', () => SafetyGuideScreen),
  defineRoute('Converters', 'converters', 'Converters', () => ConvertersScreen),
];
