import type { PlatformServices } from '@/types/platform';
import { formatSortableTime } from '@/utils/dates';
import { exportCsv } from './exportCsv';
import { exportSheet, getPageLayout } from './exportSheet';
import { exportText } from './exportText';
import type { ExportRequest } from './types';

export type ShareFormat = 'text' | 'pdf' | 'csv';

/** For text and PDF. It bounds the print time, and Android passes text through a 1 MB buffer. */
export const MAXIMUM_DOCUMENT_ENTRIES = 200;

const MAXIMUM_FILE_TITLE_LENGTH = 50;

/** Returns a name such as "Route 9 2027-01-10.pdf", of letters, digits, hyphens and spaces. */
export function createFileName(title: string, date: Date, extension: string): string {
  const words = title.match(/[\p{L}\p{M}\p{N}-]+/gu) ?? ['Roadbed', 'calculations'];
  const stem = [...words.join(' ')].slice(0, MAXIMUM_FILE_TITLE_LENGTH).join('').trim();
  return `${stem} ${formatSortableTime(date).slice(0, 10)}.${extension}`;
}

/** Builds the export and opens the share sheet. Rejects when either fails. */
export async function shareEntries(
  format: ShareFormat,
  request: ExportRequest,
  title: string,
  services: PlatformServices,
  signal: AbortSignal,
): Promise<void> {
  const now = new Date();
  switch (format) {
    case 'text':
      return services.shareText(await exportText(request));
    case 'csv':
      return services.shareCsv(createFileName(title, now, 'csv'), await exportCsv(request));
    case 'pdf': {
      const page = getPageLayout(request.formatter.locale.regionCode);
      const sheet = await exportSheet(request, title, now);
      return services.sharePdf(createFileName(title, now, 'pdf'), sheet, page, signal);
    }
  }
}
