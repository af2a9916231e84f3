import { View } from 'react-native';
import { SAMPLE_DATE } from '../../dev/samples/sampleRecords';
import type { Records } from '../../dev/samples/toStorageEntries';
import { MemoryStorage } from './MemoryStorage';

/** Every function is a Jest mock that succeeds; a test changes the ones it is about. */
export function createFakeServices(records: Records = {}) {
  return {
    storage: new MemoryStorage(records),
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
    clock: { getNow: jest.fn(() => SAMPLE_DATE) },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
