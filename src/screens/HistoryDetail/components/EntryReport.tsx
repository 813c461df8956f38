import { memo, type ReactElement } from 'react';
import { CalculationDrawings } from '@/components/report/CalculationDrawings';
import { NoticeBanner } from '@/components/report/NoticeBanner';
import { ReportRows } from '@/components/report/ReportRows';
import { StakeTableView } from '@/components/report/StakeTableView';
import { AppText } from '@/components/shared/AppText';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { buildReport } from '@/services/reports/buildReport';
import { layout } from '@/theme/layout';
import type { CalcEntry } from '@/types/storage';
import type { Formatter } from '@/utils/formatter';

interface Props {
  entry: CalcEntry;
  formatter: Formatter;
}

/** The stored inputs and results. It is memoized, so that typing a note does not redraw it. */
export const EntryReport = memo(function EntryReport({ entry, formatter }: Props): ReactElement {
  const { inputRows, resultRows, notices, stakeTable, footnote } = buildReport(entry, formatter);
  return (
    <>
      <SectionHeading title="Inputs" />
      <SurfaceCard>
        <ReportRows rows={inputRows} />
      </SurfaceCard>
      <SectionHeading title="Results" />
      <SurfaceCard>
        {notices.map((notice) => (
          <NoticeBanner key={notice.message} notice={notice} />
        ))}
        <CalculationDrawings calculation={entry} formatter={formatter} />
        <ReportRows rows={resultRows} />
        {stakeTable && <StakeTableView table={stakeTable} />}
      </SurfaceCard>
      {footnote !== undefined && (
        <AppText variant="label" color="secondaryText" style={layout.centeredText}>
          {footnote}
        </AppText>
      )}
    </>
  );
});
