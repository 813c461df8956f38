import type { ReactElement } from 'react';
import { layout } from '@/theme/layout';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Dialog } from './Dialog';

interface Props {
  title: string;
  message: string;
  actionLabel: string;
  onConfirm: () => void;
  /** Called on Cancel, and before `onConfirm`. */
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationDialog(props: Props): ReactElement {
  const { title, message, actionLabel, onConfirm, onClose } = props;

  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  const actions = (
    <>
      <ActionButton label="Cancel" tone="neutral" onPress={onClose} style={layout.fill} />
      <ActionButton
        label={actionLabel}
        tone="destructive"
        onPress={confirmAction}
        style={layout.fill}
      />
    </>
  );
  return (
    <Dialog title={title} actions={actions} onClose={onClose}>
      <AppText color="secondaryText">{message}</AppText>
    </Dialog>
  );
}
