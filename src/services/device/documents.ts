import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Documents, PdfRequest } from '../documents';
import { deleteIfExists } from './deleteIfExists';

const SHARE_DIRECTORY_NAME = 'SharedDocuments';
/** Where expo-print writes, inside the cache directory. */
const PRINT_DIRECTORY_NAME = 'Print';
/** On Android, the receiving app can read the file after the share sheet has closed. */
const ANDROID_DELETION_DELAY_MS = 10 * 60 * 1000;

function deleteCacheDirectory(name: string): void {
  deleteIfExists(new Directory(Paths.cache, name));
}

/** iOS takes margins as an option and Android as CSS. WebKit can add the two together. */
function getPrintOptions({ html, page }: PdfRequest): FilePrintOptions {
  const { width, height, margin } = page;
  if (Platform.OS === 'ios') {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    return { html, width, height, margins };
  }
  return {
    html: html.replace('</head>', `<style>@page { margin: ${margin}pt; }</style></head>`),
    width,
    height,
    // The default follows the system font scale, which would change the page layout.
    textZoom: 100,
  };
}

async function printPdf(request: PdfRequest, destination: File): Promise<void> {
  try {
    const { uri } = await printToFileAsync(getPrintOptions(request));
    await new File(uri).move(destination);
  } finally {
    deleteCacheDirectory(PRINT_DIRECTORY_NAME);
  }
}

async function copyAsset(assetModule: number, destination: File): Promise<void> {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`localUri is null for assetModule ${assetModule}`);
  await new File(localUri).copy(destination);
}

function scheduleDeletion(directory: Directory): void {
  setTimeout(() => {
    try {
      deleteIfExists(directory);
    } catch {
      // An exception in a timer would terminate the app. The next launch deletes the directory.
    }
  }, ANDROID_DELETION_DELAY_MS);
}

async function shareTemporaryPdf(
  fileName: string,
  writeFile: (destination: File) => Promise<void>,
): Promise<void> {
  // One directory per share, so that deleting it spares a later file with the same name.
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, fileName);
    await writeFile(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  } catch (error) {
    deleteIfExists(directory);
    throw error;
  }
  if (Platform.OS === 'android') scheduleDeletion(directory);
  else deleteIfExists(directory);
}

export function createDocuments(): Documents {
  return {
    sharePdf: (request) => shareTemporaryPdf(request.fileName, (file) => printPdf(request, file)),
    shareBundledPdf: (assetModule, fileName) =>
      shareTemporaryPdf(fileName, (file) => copyAsset(assetModule, file)),
    deleteTemporaryFiles: async () => {
      deleteCacheDirectory(SHARE_DIRECTORY_NAME);
      deleteCacheDirectory(PRINT_DIRECTORY_NAME);
    },
  };
}
