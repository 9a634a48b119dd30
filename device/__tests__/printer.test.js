import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { printer } from '../printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

test('prints A4 with margins and at a fixed text size', async () => {
  await printer.printToPdf('<p>Å</p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Å</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});

test('resolves to the URI of the PDF', async () => {
  expect(await printer.printToPdf('')).toBe('file:///cache/Print/1.pdf');
});

test('needs CSS margins only on Android', () => {
  expect(printer.needsCssMargins).toBe({ android: true, ios: false }[Platform.OS]);
});
