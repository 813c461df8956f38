import type { ReactElement } from 'react';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { InputBox } from '@/components/shared/InputBox';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { MAXIMUM_SHEET_ENTRIES } from '@/services/export/exportSheet';
import { MAXIMUM_TEXT_ENTRIES } from '@/services/export/shareEntries';
import { layout } from '@/theme/layout';
import type { CalcEntry } from '@/types/storage';
import { formatCalculationCount } from '@/utils/formatCount';
import type { Formatter } from '@/utils/formatter';
import { ShareOption } from './ShareOption';
import { useShareEntries } from './useShareEntries';

interface Props {
  entries: CalcEntry[];
  formatter: Formatter;
  title: string;
  onChangeTitle: (title: string) => void;
  onClose: () => void;
}

/** It stays open until the share sheet closes: iOS cannot present one from a closing modal. */
export function ShareDialog(props: Props): ReactElement {
  const { entries, formatter, title, onChangeTitle, onClose } = props;
  const { doneCount, startShare } = useShareEntries({
    entries,
    formatter,
    title,
    onFinish: onClose,
  });
  const entryCount = entries.length;

  function describeLimit(subject: string, limit: number): string | undefined {
    if (entryCount <= limit) return undefined;
    return `${subject} takes up to ${limit} calculations. Select fewer, or use the spreadsheet.`;
  }

  return (
    <Dialog
      title={`Share ${formatCalculationCount(entryCount, formatter.locale)}`}
      actions={<ActionButton label="Cancel" tone="neutral" onPress={onClose} style={layout.fill} />}
      onClose={onClose}
    >
      {doneCount === null ? (
        <>
          <InputBox
            label="Title"
            placeholder="Optional"
            value={title}
            onChangeText={onChangeTitle}
            returnKeyType="done"
          />
          <ShareOption
            label="Text"
            icon="message-text-outline"
            description="For a message to the plant"
            unavailableReason={describeLimit('A message', MAXIMUM_TEXT_ENTRIES)}
            onPress={() => startShare('text')}
          />
          <ShareOption
            label="PDF sheet"
            icon="file-document-outline"
            description="With diagrams and formulas"
            unavailableReason={describeLimit('A PDF', MAXIMUM_SHEET_ENTRIES)}
            onPress={() => startShare('pdf')}
          />
          <ShareOption
            label="Spreadsheet (CSV)"
            icon="table"
            description="A row for each input and result"
            onPress={() => startShare('csv')}
          />
          <AppText variant="label" color="secondaryText" style={layout.centeredText}>
            {`Shared in ${formatter.unitSystem} units. The title heads the PDF and names the file.`}
          </AppText>
        </>
      ) : (
        <ProgressBar
          label={doneCount < entryCount ? 'Preparing…' : 'Opening the share sheet…'}
          doneCount={doneCount}
          totalCount={entryCount}
        />
      )}
    </Dialog>
  );
}
