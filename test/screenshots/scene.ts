import type { Page } from 'playwright-core';
import type { PageOptions } from '../browser/support/preview';

/** One screen in one state. Each file in scenes/ exports `scenes`. */
export interface Scene extends Pick<PageOptions, 'path' | 'records' | 'switches'> {
  name: string;
  /** Brings the screen into its state. */
  prepare?(page: Page): Promise<unknown>;
  /** Grows the viewport until the whole scrolling content shows. */
  isFullLength?: boolean;
}
