import type { ReactElement } from 'react';
import { ActionButton } from '@/components/shared/ActionButton';
import { useAppStores } from '@/hooks/useAppStores';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import { planHaul } from '@/services/drafts/planHaul';
import { showToast } from '@/components/shared/toasts';
import { useFormatter } from '@/hooks/useFormatter';
import { formatResultText } from '@/services/calculators/shared/rows';
import { layout } from '@/theme/layout';
import { useDraft, useSession } from '../hooks/useSession';

export function PlanHaulButton(): ReactElement {
  const { draftStore, settingsStore } = useAppStores();
  const { getDraft } = useSession();
  const { openScreen } = useScreenNavigation();
  const formatter = useFormatter();
  const hasResult = useDraft((draft) => evaluateDraft(draft).calculation !== undefined);

  function openTruckCalculator(): void {
    const { calculation } = evaluateDraft(getDraft());
    if (calculation?.outputs.looseVolume === undefined) return;
    const { presets } = settingsStore.getState();
    draftStore.getState().updateDraft('truck', (draft) => planHaul(draft, calculation, presets));
    openScreen('Calculator', { module: 'truck' });
    const spoilText = formatResultText(calculation.outputs.looseVolume, 'volume', formatter);
    showToast(`Quantity set to ${spoilText} of spoil`);
  }

  return (
    <ActionButton
      label="Plan the haul"
      icon="dump-truck"
      isDisabled={!hasResult}
      onPress={openTruckCalculator}
      style={layout.grow}
    />
  );
}
