import { defineRoute } from '../navigation/routes';
import { SettingsScreen } from './SettingsScreen';

export const SETTINGS_ROUTES = [defineRoute('Settings', 'settings', 'Settings', SettingsScreen)];
