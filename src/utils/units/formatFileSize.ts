import { formatNumber } from './format';
import { roundUp } from './rounding';

const BYTES_PER_MB = 1024 * 1024;

/** Rounds up, so that a file just over a limit never reads as equal to it. */
export function formatFileSize(sizeBytes: number): string {
  return `${formatNumber(roundUp(sizeBytes / BYTES_PER_MB, 0.1), 1)} MB`;
}
