import { Linking, Platform } from 'react-native';
import { createIncomingFiles } from '../incomingFiles';

const CONTENT_URL = 'content://mail/attachments/7';
const incomingFiles = createIncomingFiles();

function receiveUrl(url) {
  const onFile = jest.fn();
  incomingFiles.addListener(onFile);
  const [, handleEvent] = Linking.addEventListener.mock.lastCall;
  handleEvent({ url });
  return onFile.mock.calls.flat();
}

test('returns the file that started the app only once', async () => {
  Linking.getInitialURL.mockResolvedValue(CONTENT_URL);

  expect(await incomingFiles.takeInitialFile()).toEqual({ uri: CONTENT_URL, isAppCopy: false });
  expect(await incomingFiles.takeInitialFile()).toBeNull();
});

test.each([CONTENT_URL, 'file:///Downloads/spadtag.json'])('does not own %s', (uri) => {
  expect(receiveUrl(uri)).toEqual([{ uri, isAppCopy: false }]);
});

test('owns a file in the Inbox, on iOS only', () => {
  const uri = 'file:///app/Documents/Inbox/spadtag.json';

  expect(receiveUrl(uri)).toEqual([{ uri, isAppCopy: Platform.OS === 'ios' }]);
});

test('ignores a link that is not a file', () => {
  expect(receiveUrl('spadtag://fields')).toEqual([]);
});

test('removes its subscription', () => {
  const remove = jest.fn();
  Linking.addEventListener.mockReturnValueOnce({ remove });
  const removeListener = incomingFiles.addListener(jest.fn());

  removeListener();

  expect(remove).toHaveBeenCalledTimes(1);
});
