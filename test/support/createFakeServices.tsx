import { View } from 'react-native';
import { SAMPLE_DATE } from '../../dev/samples/sampleRecords';
import type { Records } from '../../dev/samples/toStorageEntries';
import { PlaceholderAdBanner, type AdMode } from '../../dev/standIns/PlaceholderAdBanner';
import { createFakeBilling, DEFAULT_BILLING_STATE } from '../../dev/standIns/createFakeBilling';
import type { AdBannerProps } from '../../src/context/services/services';
import { MemoryStorage } from './MemoryStorage';

/** Every service succeeds by default; a test changes the Jest mocks or `switches` that it is about. */
export function createFakeServices(records: Records = {}) {
  const storage = new MemoryStorage(records);
  const switches = { ...DEFAULT_BILLING_STATE, ad: 'loads' as AdMode };
  return {
    /** The state of the fake app store and ad network; a test assigns to it. */
    switches,
    storage,
    billing: createFakeBilling({
      getState: () => switches,
      setOwnership: (sku, ownership) => void (switches[sku] = ownership),
      readCachedEntitlement: async () => storage.readRecord('entitlement'),
    }),
    AdBanner: (props: AdBannerProps) => <PlaceholderAdBanner mode={switches.ad} {...props} />,
    files: {
      pickFile: jest.fn().mockResolvedValue(null),
      writeTemporaryFile: jest.fn(async (fileName: string, _text: string) => `file:///cache/${fileName}`),
    },
    pdf: {
      createPdf: jest.fn(async (_html: string, fileName: string) => `file:///cache/${fileName}.pdf`),
      PdfView: () => <View testID="pdf-view" />,
    },
    share: { shareFile: jest.fn().mockResolvedValue('shared'), shareText: jest.fn().mockResolvedValue('shared') },
    imagePicker: { pickLogo: jest.fn().mockResolvedValue(null) },
    clipboard: { copyText: jest.fn() },
    haptics: { play: jest.fn() },
    widgets: { updateWidgets: jest.fn().mockResolvedValue(undefined) },
    clock: { getNow: jest.fn(() => SAMPLE_DATE) },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
