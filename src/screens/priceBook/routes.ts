import { BackupScreen } from '../backup/BackupScreen';
import { defineRoute } from '../navigation/routes';
import { PriceBookScreen } from './PriceBookScreen';

export const PRICE_BOOK_ROUTES = [
  defineRoute('PriceBook', 'price-book', 'Price book', () => PriceBookScreen),
  defineRoute('Backup', 'backup', 'Backup and restore', () => BackupScreen),
];
