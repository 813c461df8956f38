import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { Keyboard } from 'react-native';
import { SAVE_FAILED_MESSAGE, showErrorToast, showToast } from '@/components/shared/toasts';
import { useAppStores } from '@/hooks/useAppStores';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatter } from '@/hooks/useFormatter';
import type { RouteParams } from '@/types/routes';
import { evaluateDraft } from '@/services/drafts/evaluateDraft';
import { findOpeningFieldKey } from '@/services/drafts/findOpeningFieldKey';
import { buildReport } from '@/services/reports/buildReport';
import { formatReportText } from '@/services/reports/formatReportText';
import { useSession } from './useSession';

interface CalculatorActions {
  resetInputs(): void;
  copyResult(): void;
  saveResult(): void;
}

export function useCalculatorActions(): CalculatorActions {
  const { draftStore, entryStore, services } = useAppStores();
  const { module, focusStore, getDraft, updateDraft, focusField } = useSession();
  const navigation = useNavigation<NativeStackNavigationProp<RouteParams>>();
  const formatter = useFormatter();
  const copyText = useCopyText();

  function resetInputs(): void {
    const previousDraft = getDraft();
    services.playHaptic('light');
    // A second tap keeps the Undo of the first.
    if (!draftStore.getState().resetDraft(module)) return;
    const openingKey = findOpeningFieldKey(getDraft());
    if (openingKey && focusStore.getState().focusedKey !== null) focusField(openingKey);

    const undo = { label: 'Undo', onPress: (): void => updateDraft(() => previousDraft) };
    const dismissToast = showToast('Inputs reset', undo);
    // Undo ends at the next edit, which it would overwrite.
    const defaultDraft = getDraft();
    const unsubscribe = draftStore.subscribe(({ drafts }) => {
      if (drafts[module] === defaultDraft) return;
      unsubscribe();
      dismissToast();
    });
  }

  function copyResult(): void {
    const { calculation } = evaluateDraft(getDraft());
    if (calculation) void copyText(formatReportText(buildReport(calculation, formatter)));
  }

  function saveResult(): void {
    const outcome = entryStore.getState().saveDraft(module, 'manual');
    if (outcome.status === 'failed') {
      showErrorToast(SAVE_FAILED_MESSAGE, { label: 'Try again', onPress: saveResult });
    }
    if (!('entryId' in outcome)) return;

    const params = { entryId: outcome.entryId, isNoteFocused: true };
    const isNew = outcome.status === 'saved';
    if (isNew) services.playHaptic('success');
    Keyboard.dismiss();
    showToast(isNew ? 'Saved to history' : 'Already saved', {
      label: 'Add note',
      // The toast can outlive this screen, so this does not require it to be focused.
      onPress: () => navigation.navigate('HistoryDetail', params, { pop: true }),
    });
  }

  return { resetInputs, copyResult, saveResult };
}
