import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';
import { typeText } from './actions';

/**
 * Types the measurements of one job and records them. Measurements are compared by text,
 * so a test must give different measurements different values.
 */
export function createMeasurementRecorder() {
  const entries: { label: string; text: string }[] = [];

  async function typeMeasurement(page: Page, label: string, text: string) {
    entries.push({ label, text });
    await typeText(page, label, text);
  }

  function assertNoDuplicates() {
    assert.ok(entries.length > 0, 'No measurement was recorded');
    const duplicates = entries.filter(entry => entries.some(other => other !== entry && other.text === entry.text));
    assert.deepEqual(duplicates, [], 'A measurement was typed more than once');
  }

  return { typeMeasurement, assertNoDuplicates };
}
