import { drawCrawlSection } from '../../../diagrams/crawlSection';
import { defineCalculator } from '../../calculator';
import { calculateCrawlEncapsulation } from './calculateCrawlEncapsulation';
import { CRAWL_GROUPS } from './fields';

export const crawlEncapsulation = defineCalculator({
  key: 'crawl-encapsulation',
  category: 'envelope',
  title: 'Crawl encapsulation',
  description: 'Wall board, ground barrier and tape',
  icon: 'shield',
  keywords: ['crawl space', 'crawlspace', 'liner', 'polyethylene', 'foundation', 'unvented', 'sealed', 'termite'],
  inputVersion: 1,
  groups: CRAWL_GROUPS,
  asksHazards: true,
  calculate: calculateCrawlEncapsulation,
  drawDiagram: drawCrawlSection,
});
