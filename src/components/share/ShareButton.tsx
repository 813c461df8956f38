import { type ComponentProps, type ReactElement, useState } from 'react';
import { ActionButton } from '@/components/shared/ActionButton';
import type { CalcEntry } from '@/types/storage';
import type { Formatter } from '@/utils/formatter';
import { ShareDialog } from './ShareDialog';

interface Props extends Pick<ComponentProps<typeof ActionButton>, 'tone' | 'isIconOnly' | 'style'> {
  entries: CalcEntry[];
  formatter: Formatter;
}

export function ShareButton({ entries, formatter, ...buttonProps }: Props): ReactElement {
  const [isOpen, setOpen] = useState(false);
  // Kept here, so that the title survives a failed or cancelled share.
  const [title, setTitle] = useState('');
  return (
    <>
      <ActionButton
        label="Share"
        icon="share-variant-outline"
        isDisabled={entries.length === 0}
        onPress={() => setOpen(true)}
        {...buttonProps}
      />
      {isOpen && (
        <ShareDialog
          entries={entries}
          formatter={formatter}
          title={title}
          onChangeTitle={setTitle}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
