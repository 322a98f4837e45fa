import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { listFileNames, resetFileSystem, writeFile } from '../../../test/support/mockFileSystem';
import { createDocuments } from './documents';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

const MINUTE_MS = 60_000;
const GUIDE_MODULE = 7;
const REQUEST = {
  html: '<!doctype html><html><head></head><body>Report</body></html>',
  fileName: 'Anbai-2026-12-28_2027-01-10.pdf',
  page: { width: 595, height: 842, margin: 36 },
};
const logError = jest.fn();
const documents = createDocuments(logError);
let sharedFiles;

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllTimers();
  resetFileSystem();
  sharedFiles = [];
  printToFileAsync.mockImplementation(async () => ({
    uri: writeFile(Paths.cache, 'Print/output.pdf', 'report'),
  }));
  // Both platforms resolve with no value, whether the user shared the file or cancelled.
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    sharedFiles.push({ name: file.name, content: file.textSync(), mimeType });
  });
  const localUri = writeFile(Paths.bundle, '5d41402a.pdf', 'guide');
  Asset.fromModule.mockReturnValue({ downloadAsync: async () => ({ localUri }) });
});

describe('previewPdf', () => {
  it('shows the printed PDF without sharing it', async () => {
    await documents.previewPdf(REQUEST);
    expect(new File(printAsync.mock.lastCall[0].uri).textSync()).toBe('report');
    expect(sharedFiles).toEqual([]);
  });

  it('removes the temporary file with no error after the preview was closed', async () => {
    printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
    await documents.previewPdf(REQUEST);
    jest.runAllTimers();
    expect(listFileNames(Paths.cache)).toEqual([]);
  });
});

describe('sharePdf', () => {
  it('shares the printed PDF under fileName', async () => {
    await documents.sharePdf(REQUEST);
    expect(sharedFiles).toEqual([
      { name: REQUEST.fileName, content: 'report', mimeType: 'application/pdf' },
    ]);
  });

  it('removes the temporary file with no error after a cancelled share', async () => {
    await expect(documents.sharePdf(REQUEST)).resolves.toBeUndefined();
    jest.runAllTimers();
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  it('keeps the file while the share sheet is open', async () => {
    shareAsync.mockReturnValue(new Promise(() => {}));
    documents.sharePdf(REQUEST);
    await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);
    expect(listFileNames(Paths.cache)).toEqual([REQUEST.fileName]);
  });

  it('rejects and removes the file when sharing fails', async () => {
    shareAsync.mockRejectedValue(new Error('Failed to share the file'));
    await expect(documents.sharePdf(REQUEST)).rejects.toThrow('Failed to share the file');
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  it('rejects and removes the partial file when printing fails', async () => {
    printToFileAsync.mockImplementation(async () => {
      writeFile(Paths.cache, 'Print/output.pdf', 'partial');
      throw new Error('Failed to write the PDF');
    });
    await expect(documents.sharePdf(REQUEST)).rejects.toThrow('Failed to write the PDF');
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  it('rejects when printing has not answered after a minute', async () => {
    printToFileAsync.mockReturnValue(new Promise(() => {}));
    await Promise.all([
      expect(documents.sharePdf(REQUEST)).rejects.toThrow('timed out'),
      jest.advanceTimersByTimeAsync(MINUTE_MS),
    ]);
  });

  it('deletes a file that printing writes after the timeout', async () => {
    printToFileAsync.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, 2 * MINUTE_MS));
      return { uri: writeFile(Paths.cache, 'Print/late.pdf', 'report') };
    });
    await Promise.allSettled([
      documents.sharePdf(REQUEST),
      jest.advanceTimersByTimeAsync(2 * MINUTE_MS),
    ]);
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  if (Platform.OS === 'ios') {
    it('passes the margins as an option, and zooms to Chromium’s scale', async () => {
      await documents.sharePdf(REQUEST);
      expect(printToFileAsync).toHaveBeenLastCalledWith({
        html: expect.stringContaining('<head><style>html { zoom: 0.9375; }</style></head>'),
        width: 595,
        height: 842,
        margins: { top: 36, right: 36, bottom: 36, left: 36 },
      });
    });
  } else {
    it('passes the margins as CSS, at a text zoom of 100', async () => {
      await documents.sharePdf(REQUEST);
      expect(printToFileAsync).toHaveBeenLastCalledWith({
        html: expect.stringContaining('<head><style>@page { margin: 36pt; }</style></head>'),
        width: 595,
        height: 842,
        textZoom: 100,
      });
    });
  }

  it('deletes the file 10 minutes after the share sheet closes', async () => {
    await documents.sharePdf(REQUEST);
    jest.advanceTimersByTime(10 * MINUTE_MS - 1);
    expect(listFileNames(Paths.cache)).toEqual([REQUEST.fileName]);
    jest.advanceTimersByTime(1);
    expect(listFileNames(Paths.cache)).toEqual([]);
  });

  it('keeps a later file with the same name when an earlier timer fires', async () => {
    await documents.sharePdf(REQUEST);
    jest.advanceTimersByTime(9 * MINUTE_MS);
    await documents.sharePdf(REQUEST);
    jest.advanceTimersByTime(MINUTE_MS);
    const [laterUri] = shareAsync.mock.lastCall;
    expect(new File(laterUri).exists).toBe(true);
  });

  it('logs a failed deletion, where throwing from the timer would end the app', async () => {
    await documents.sharePdf(REQUEST);
    jest.spyOn(Directory.prototype, 'delete').mockImplementation(() => {
      throw new Error('Unable to delete');
    });
    jest.runAllTimers();
    expect(logError).toHaveBeenCalledWith('deleteTemporaryPdf', new Error('Unable to delete'));
  });
});

describe('viewBundledPdf', () => {
  it('shows the asset in the print preview', async () => {
    printAsync.mockResolvedValue(undefined);
    await documents.viewBundledPdf(GUIDE_MODULE);
    expect(new File(printAsync.mock.lastCall[0].uri).textSync()).toBe('guide');
  });

  it('resolves when the preview is closed without printing', async () => {
    printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });
    await expect(documents.viewBundledPdf(GUIDE_MODULE)).resolves.toBeUndefined();
  });

  it('rejects when the preview cannot open', async () => {
    printAsync.mockRejectedValue(new Error('Invalid URL'));
    await expect(documents.viewBundledPdf(GUIDE_MODULE)).rejects.toThrow('Invalid URL');
  });

  it('rejects when the asset cannot be loaded', async () => {
    const downloadAsync = jest.fn().mockRejectedValue(new Error('Unable to download asset'));
    Asset.fromModule.mockReturnValue({ downloadAsync });
    await expect(documents.viewBundledPdf(GUIDE_MODULE)).rejects.toThrow(
      'Unable to download asset',
    );
  });
});

describe('deleteTemporaryFiles', () => {
  it('deletes only the shared and printed files', async () => {
    writeFile(Paths.cache, `SharedDocuments/earlier-share/${REQUEST.fileName}`, 'report');
    writeFile(Paths.cache, 'Print/interrupted.pdf', 'partial');
    writeFile(Paths.cache, 'ImagePicker/photo.jpeg', 'jpeg');
    await documents.deleteTemporaryFiles();
    expect(listFileNames(Paths.cache)).toEqual(['photo.jpeg']);
  });

  it('succeeds when there is no temporary file', async () => {
    await expect(documents.deleteTemporaryFiles()).resolves.toBeUndefined();
  });
});
