import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ShareButton } from '@/components/share/ShareButton';
import { ActionButton } from '@/components/shared/ActionButton';
import { InputBox, type InputBoxHandle } from '@/components/shared/InputBox';
import { ScreenFooter } from '@/components/shared/ScreenFooter';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { ScreenScrollView } from '@/components/shared/ScreenScrollView';
import { listSegments, SegmentedControl } from '@/components/shared/SegmentedControl';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { SAVE_FAILED_MESSAGE, showErrorToast, showToast } from '@/components/shared/toasts';
import { useAppStores } from '@/hooks/useAppStores';
import { useCopyText } from '@/hooks/useCopyText';
import { useFormatter } from '@/hooks/useFormatter';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useScreenSize } from '@/hooks/useScreenSize';
import { CALCULATORS } from '@/services/calculators';
import { buildReport } from '@/services/reports/buildReport';
import { formatReportText } from '@/services/reports/formatReportText';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import type { CalcEntry } from '@/types/storage';
import { MAXIMUM_NOTE_LENGTH } from '@/utils/notes';
import { UNIT_SYSTEM_NAMES } from '@/utils/quantities';
import { useNoteEditor } from '../hooks/useNoteEditor';
import { EntryHeadline } from './EntryHeadline';
import { EntryReport } from './EntryReport';

interface Props {
  entry: CalcEntry;
  isNoteFocused: boolean;
  onDelete: () => void;
}

export function EntryDetail({ entry, isNoteFocused, onDelete }: Props): ReactElement {
  const { entryStore, settingsStore } = useAppStores();
  const { openScreen } = useScreenNavigation();
  const { isNarrow } = useScreenSize();
  const copyText = useCopyText();
  const { note, editNote, saveNote } = useNoteEditor(entry);
  const [viewedSystem, setViewedSystem] = useState(entry.unitSystem);
  const formatter = useFormatter(viewedSystem);
  const noteInputRef = useRef<InputBoxHandle>(null);

  // "Add note" can return to this screen when it is already mounted, where autoFocus does nothing.
  useEffect(() => {
    if (isNoteFocused) noteInputRef.current?.focus();
  }, [isNoteFocused]);

  function openInCalculator(): void {
    const isSwitching = settingsStore.getState().unitSystem !== entry.unitSystem;
    if (!entryStore.getState().openEntry(entry)) return showErrorToast(SAVE_FAILED_MESSAGE);
    openScreen('Calculator', { module: entry.module });
    if (isSwitching) showToast(`Switched to ${entry.unitSystem} to match this entry`);
  }

  function deleteEntry(): void {
    // Undo restores the stored row, so the note is stored first.
    saveNote();
    onDelete();
  }

  const headerActions = (
    <>
      <ShareButton entries={[{ ...entry, note }]} formatter={formatter} tone="card" isIconOnly />
      <ActionButton
        label="Delete"
        icon="trash-can-outline"
        tone="destructiveTinted"
        isIconOnly
        onPress={deleteEntry}
      />
    </>
  );
  return (
    <ScreenFrame title={CALCULATORS[entry.module].title} trailingActions={headerActions}>
      <ScreenScrollView>
        <SurfaceCard>
          <EntryHeadline entry={entry} formatter={formatter} />
          <SegmentedControl
            accessibleName="View in"
            segments={listSegments(UNIT_SYSTEM_NAMES)}
            selectedValue={viewedSystem}
            onSelect={setViewedSystem}
          />
          <InputBox
            label="Note"
            placeholder="Job, location or lift"
            labelNote={`${note.length}/${MAXIMUM_NOTE_LENGTH}`}
            value={note}
            onChangeText={editNote}
            onFocusChange={saveNote}
            autoFocus={isNoteFocused}
            ref={noteInputRef}
            multiline
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
        </SurfaceCard>
        <EntryReport entry={entry} formatter={formatter} />
      </ScreenScrollView>
      <ScreenFooter isSticky contentStyle={layout.row}>
        <ActionButton
          label="Copy"
          icon="content-copy"
          tone="neutral"
          isIconOnly={isNarrow}
          onPress={() => copyText(formatReportText(buildReport(entry, formatter), note))}
          style={!isNarrow && styles.copy}
        />
        <ActionButton label="Open in calculator" onPress={openInCalculator} style={layout.fill} />
      </ScreenFooter>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  copy: { paddingHorizontal: SPACING.xl },
});
