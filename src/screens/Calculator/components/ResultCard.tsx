import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ModuleArtwork } from '@/components/artwork/ModuleArtwork';
import { CalculationDrawings } from '@/components/report/CalculationDrawings';
import { NoticeBanner } from '@/components/report/NoticeBanner';
import { ReportRows } from '@/components/report/ReportRows';
import { StakeTableView } from '@/components/report/StakeTableView';
import { AppText } from '@/components/shared/AppText';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { useFormatter } from '@/hooks/useFormatter';
import { layout } from '@/theme/layout';
import { useLiveReport } from '../hooks/useLiveReport';
import { useSession } from '../hooks/useSession';

export function ResultCard(): ReactElement {
  const { module } = useSession();
  const formatter = useFormatter();
  const liveReport = useLiveReport();

  if (!liveReport) {
    return (
      <SurfaceCard>
        <ModuleArtwork module={module} style={styles.artwork} />
        <AppText color="secondaryText" style={layout.centeredText}>
          Results show here as you type.
        </AppText>
      </SurfaceCard>
    );
  }

  const { resultRows, notices, stakeTable } = liveReport.report;
  return (
    <>
      {stakeTable && (
        <SurfaceCard>
          <StakeTableView table={stakeTable} />
        </SurfaceCard>
      )}
      <SurfaceCard>
        {notices
          .filter((notice) => notice.sectionId === undefined)
          .map((notice) => (
            <NoticeBanner key={notice.title ?? notice.message} notice={notice} />
          ))}
        <CalculationDrawings calculation={liveReport.calculation} formatter={formatter} />
        <ReportRows rows={resultRows.filter((row) => row.sectionId === undefined)} />
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({
  artwork: { width: 140, height: 76, alignSelf: 'center', opacity: 0.7 },
});
