export function createFakeTextSharing() {
  let clipboardText = '';
  return {
    copyText: jest.fn(async (text: string) => {
      clipboardText = text;
    }),
    readClipboard: jest.fn(async () => clipboardText),
    shareText: jest.fn(async () => {}),
  };
}
