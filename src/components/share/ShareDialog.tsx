import type { ReactElement } from 'react';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { Dialog } from '@/components/shared/Dialog';
import { InlineMessage } from '@/components/shared/InlineMessage';
import { InputBox } from '@/components/shared/InputBox';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { MAXIMUM_DOCUMENT_ENTRIES } from '@/services/export/shareEntries';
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
  const isOverLimit = entryCount > MAXIMUM_DOCUMENT_ENTRIES;

  return (
    <Dialog
      title={`Share ${formatCalculationCount(entryCount, formatter.locale)}`}
      actions={<ActionButton label="Cancel" tone="neutral" onPress={onClose} style={layout.fill} />}
      onClose={onClose}
    >
      {doneCount === null ? (
        <>
          {isOverLimit && (
            <InlineMessage
              kind="warning"
              message={`Text and PDF take up to ${MAXIMUM_DOCUMENT_ENTRIES} calculations. Select fewer, or use the spreadsheet.`}
            />
          )}
          <InputBox
            label="Title"
            labelNote="PDF heading and file name"
            placeholder="Optional"
            value={title}
            onChangeText={onChangeTitle}
            returnKeyType="done"
          />
          <ShareOption
            label="Text"
            icon="message-text-outline"
            description="For a message to the plant"
            isDisabled={isOverLimit}
            onPress={() => startShare('text')}
          />
          <ShareOption
            label="PDF sheet"
            icon="file-document-outline"
            description="With diagrams and formulas"
            isDisabled={isOverLimit}
            onPress={() => startShare('pdf')}
          />
          <ShareOption
            label="Spreadsheet (CSV)"
            icon="table"
            description="A row for each input and result"
            onPress={() => startShare('csv')}
          />
          <AppText variant="label" color="secondaryText" style={layout.centeredText}>
            {`Shared in ${formatter.unitSystem} units.`}
          </AppText>
        </>
      ) : (
        <ProgressBar
          label={doneCount < entryCount ? 'Preparing…' : 'Almost ready…'}
          doneCount={doneCount}
          totalCount={entryCount}
        />
      )}
    </Dialog>
  );
}
