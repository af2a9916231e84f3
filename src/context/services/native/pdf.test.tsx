import { moveFile } from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import { nativePdf } from './pdf';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-pdf-light', () => ({ Pdf: () => null }));
jest.mock('react-native-fs', () => ({ CachesDirectoryPath: '/cache', mkdir: jest.fn(), moveFile: jest.fn() }));

const generatePdfMock = jest.mocked(generatePDF);

beforeEach(() => {
  jest.useFakeTimers();
  generatePdfMock.mockReset().mockResolvedValue({ filePath: '/cache/PDF_123.pdf' });
});

test('converts to US Letter on white, with no directory option', async () => {
  await nativePdf.createPdf('<p>Quote</p>', 'Quote');
  expect(generatePdfMock).toHaveBeenCalledWith({
    html: '<p>Quote</p>',
    width: 612,
    height: 792,
    padding: 45,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
});

test('moves the file into the cache directory and resolves with its URI', async () => {
  const uri = await nativePdf.createPdf('<p></p>', 'Quote 1001');
  expect(uri).toMatch(/^file:\/\/\/cache\/documents\/[\w-]+\/Quote-1001\.pdf$/);
  expect(moveFile).toHaveBeenLastCalledWith('/cache/PDF_123.pdf', uri.replace('file://', ''));
});

test.each([
  ['Quote #7 ../Peña’s attic 50%', 'Quote-7-Pena-s-attic-50.pdf'],
  ['屋根', 'Document.pdf'],
  ['a'.repeat(400), `${'a'.repeat(80)}.pdf`],
])('sanitizes file name %#', async (fileName, expected) => {
  expect((await nativePdf.createPdf('<p></p>', fileName)).split('/').at(-1)).toBe(expected);
});

test('starts a conversion only after the previous one has finished', async () => {
  generatePdfMock.mockReturnValueOnce(
    new Promise(resolve => setTimeout(resolve, 1000, { filePath: '/cache/first.pdf' })),
  );
  void nativePdf.createPdf('first', 'First');
  void nativePdf.createPdf('second', 'Second');

  await jest.advanceTimersByTimeAsync(999);
  expect(generatePdfMock).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);
  expect(generatePdfMock).toHaveBeenCalledTimes(2);
});

test('a failed conversion rejects, and the next one runs', async () => {
  generatePdfMock.mockRejectedValueOnce(new Error('PDF_WRITE_FAILED'));
  await expect(nativePdf.createPdf('first', 'First')).rejects.toThrow('PDF_WRITE_FAILED');
  await expect(nativePdf.createPdf('second', 'Second')).resolves.toContain('Second.pdf');
});

test('a conversion that never settles times out', async () => {
  generatePdfMock.mockReturnValueOnce(new Promise(() => undefined));
  const assertion = expect(nativePdf.createPdf('first', 'First')).rejects.toThrow('timed out after 35000 ms');
  await jest.advanceTimersByTimeAsync(35_000);
  await assertion;
});
