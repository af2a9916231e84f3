import { defineRoute } from '../navigation/routes';
import { LicensesScreen } from './LicensesScreen';
import { MaterialEditorScreen } from './materials/MaterialEditorScreen';
import { MaterialsScreen } from './materials/MaterialsScreen';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_ROUTES = [
  defineRoute('Settings', 'settings', 'Settings', () => SettingsScreen),
  defineRoute('Materials', 'materials', 'Material library', () => MaterialsScreen),
  defineRoute('MaterialEditor', 'material/:materialId?', 'Material', () => MaterialEditorScreen),
  defineRoute('Licenses', 'licenses', 'Licenses and credits', () => LicensesScreen),
];
