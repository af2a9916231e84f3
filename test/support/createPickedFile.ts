/** Returns what the file picker resolves with for a UTF-8 file. */
export function createPickedFile(name: string, text: string) {
  return { name, sizeBytes: Buffer.byteLength(text), readText: jest.fn().mockResolvedValue(text) };
}
