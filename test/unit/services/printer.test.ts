import { printAsync, printToFileAsync } from 'expo-print';

import { printer } from '@/providers/services/printer';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/packet.pdf' })),
}));

const A4 = { widthPt: 595.28, heightPt: 841.89 };

function rejectNextPrint(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

test('printToFile rounds the page size to the integers that Android requires', async () => {
  await printer.printToFile('<p></p>', A4);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842 }),
  );
});

test('print resolves when the user cancels the iOS dialog', async () => {
  rejectNextPrint('ERR_PRINT_INCOMPLETE');

  await expect(printer.print('<p></p>', A4)).resolves.toBeUndefined();
});

test('print rejects when the job fails', async () => {
  rejectNextPrint('ERR_PRINTING_JOB_FAILED');

  await expect(printer.print('<p></p>', A4)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
