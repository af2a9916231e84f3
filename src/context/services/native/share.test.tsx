import { Platform } from 'react-native';
import Share from 'react-native-share';
import { nativeShare } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const openMock = jest.mocked(Share.open);

test('shares a file with its type', async () => {
  openMock.mockResolvedValue({ success: true, message: 'OK' });
  expect(await nativeShare.shareFile('file:///cache/Quote.pdf', 'application/pdf')).toBe('shared');
  expect(openMock).toHaveBeenLastCalledWith({
    url: 'file:///cache/Quote.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shares text', async () => {
  openMock.mockResolvedValue({ success: true, message: 'OK' });
  await nativeShare.shareText('69 bags');
  expect(openMock).toHaveBeenLastCalledWith({ message: '69 bags', failOnCancel: false });
});

test('a dismissed sheet is cancelled on iOS, and shared on Android, which cannot tell the two apart', async () => {
  openMock.mockResolvedValue({ success: false, dismissedAction: true, message: 'CANCELED' });
  expect(await nativeShare.shareText('69 bags')).toBe(Platform.select({ ios: 'cancelled', android: 'shared' }));
});

test('rejects when the sheet fails', async () => {
  openMock.mockRejectedValue(new Error('activityError'));
  await expect(nativeShare.shareFile('file:///cache/Quote.pdf', 'application/pdf')).rejects.toThrow('activityError');
});
