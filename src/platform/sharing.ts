import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { PageLayout } from '@/types/platform';

/**
 * Returns a file in an emptied export directory. The previous export is deleted only now, because
 * on Android the receiving app can still be reading it after shareAsync resolves.
 */
function createExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName);
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export async function shareCsv(fileName: string, content: string): Promise<void> {
  const file = createExportFile(fileName);
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export async function sharePdf(
  fileName: string,
  html: string,
  page: PageLayout,
  signal: AbortSignal,
): Promise<void> {
  const { width, height, margin } = page;
  // iOS reads `margins`. Android ignores it and reads the @page rule in `html`.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const { uri } = await printToFileAsync({ html, width, height, margins });
  const printedFile = new File(uri);
  if (signal.aborted) return printedFile.delete();

  const file = createExportFile(fileName);
  await printedFile.move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
