import { nanoid } from '@reduxjs/toolkit';
import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';
import type { Failure } from '../../components/controls/FailureBanner';
import { pickTextFile } from '../../context/services/pickTextFile';
import { useServices } from '../../context/services/ServicesContext';
import { useAppStore } from '../../context/store/hooks';
import { mergeRecords } from '../../context/store/rootReducer';
import { parsePriceBookCsv } from '../../utils/parsing/parsePriceBookCsv';
import { formatPriceBookCsv } from '../../utils/pricing/formatPriceBookCsv';
import { planPriceImport, type PriceImport } from '../../utils/pricing/planPriceImport';
import { createSearchEntries } from '../../utils/pricing/priceBook';

interface PriceBookCsv {
  /** The import being previewed or reported. */
  priceImport?: PriceImport;
  failure?: Failure;
  isBusy: boolean;
  chooseFile(): Promise<void>;
  applyImport(): void;
  exportFile(): Promise<void>;
  /** Closes the preview, the report or the failure. */
  dismiss(): void;
}

/** The price book's CSV import and export. The caller checks for Pro. */
export function usePriceBookCsv(): PriceBookCsv {
  const { files, share, haptics, clock } = useServices();
  const store = useAppStore();
  const [priceImport, setPriceImport] = useState<PriceImport>();
  const [failure, setFailure] = useState<Failure>();
  const [isBusy, setIsBusy] = useState(false);

  function refuseImport(message: string): void {
    const retry = { label: 'Choose another file', onPress: () => void chooseFile() };
    setFailure({ title: 'Nothing was imported', message, retry });
  }

  function previewImport(fileName: string, text: string): void {
    const parsed = parsePriceBookCsv(text);
    if (!parsed.ok) {
      refuseImport(parsed.message);
      return;
    }
    const plan = planPriceImport(parsed.items, Object.values(store.getState().prices), nanoid);
    setPriceImport({ fileName, plan, skippedRows: parsed.skippedRows, notes: parsed.notes, isApplied: false });
  }

  async function chooseFile(): Promise<void> {
    setFailure(undefined);
    setIsBusy(true);
    const picked = await pickTextFile(files, 'csv');
    if (picked?.ok) {
      previewImport(picked.fileName, picked.text);
    } else if (picked) {
      refuseImport(picked.message);
    }
    setIsBusy(false);
  }

  function applyImport(): void {
    if (priceImport) {
      const changes = [...priceImport.plan.added, ...priceImport.plan.updated];
      store.dispatch(mergeRecords({ prices: Object.fromEntries(changes.map(({ item }) => [item.id, item])) }));
      haptics.play('success');
      setPriceImport({ ...priceImport, isApplied: true });
    }
  }

  async function exportFile(): Promise<void> {
    setFailure(undefined);
    setIsBusy(true);
    const items = createSearchEntries(Object.values(store.getState().prices)).map(({ item }) => item);
    const fileName = `depthmark-prices-${formatISO(clock.getNow(), { representation: 'date' })}.csv`;
    try {
      await share.shareFile(await files.writeTemporaryFile(fileName, formatPriceBookCsv(items)), 'text/csv');
    } catch {
      setFailure({
        title: 'The price book couldn’t be exported',
        message: 'Check that this device has free space, then try again.',
        retry: { label: 'Retry', onPress: () => void exportFile() },
      });
    }
    setIsBusy(false);
  }

  function dismiss(): void {
    setPriceImport(undefined);
    setFailure(undefined);
  }

  return { priceImport, failure, isBusy, chooseFile, applyImport, exportFile, dismiss };
}
