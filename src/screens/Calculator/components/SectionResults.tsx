import { memo, type ReactElement } from 'react';
import { NoticeBanner } from '@/components/report/NoticeBanner';
import { ReportRows } from '@/components/report/ReportRows';
import { useLiveReport } from '../hooks/useLiveReport';

interface Props {
  sectionId: string;
}

/** The results of an area or an optional group, shown under its fields and above the keypad. */
export const SectionResults = memo(function SectionResults({ sectionId }: Props): ReactElement {
  const report = useLiveReport()?.report;
  const rows = report?.resultRows.filter((row) => row.sectionId === sectionId) ?? [];
  const notices = report?.notices.filter((notice) => notice.sectionId === sectionId) ?? [];
  return (
    <>
      {rows.length > 0 && <ReportRows rows={rows} />}
      {notices.map((notice) => (
        <NoticeBanner key={notice.message} notice={notice} />
      ))}
    </>
  );
});
