import { toast } from 'sonner-native';
import { announceText } from '@/hooks/useSettledEffect';
import { type ToastAction, ToastCard } from './ToastCard';

const CONFIRMATION_DURATION_MS = 2500;
/** Long enough to read an error, or to reach Undo with a glove on. */
const ATTENTION_DURATION_MS = 8000;

export const SAVE_FAILED_MESSAGE = 'Could not save to history';

let toastCount = 0;

/** Shows one toast at a time, and returns the function that dismisses it. Its action runs once. */
function presentToast(message: string, isError: boolean, action?: ToastAction): () => void {
  let hasActionRun = false;
  const singleUseAction = action && {
    label: action.label,
    onPress: (): void => {
      if (hasActionRun) return;
      hasActionRun = true;
      toast.dismiss();
      action.onPress();
    },
  };

  toast.dismiss();
  // sonner-native restarts its own ids after a dismissal, so they cannot identify this toast later.
  const id = `toast-${++toastCount}`;
  toast.custom(<ToastCard message={message} isError={isError} action={singleUseAction} />, {
    id,
    duration: isError || action ? ATTENTION_DURATION_MS : CONFIRMATION_DURATION_MS,
  });
  announceText(action ? `${message}. ${action.label} is available.` : message);
  return () => toast.dismiss(id);
}

export function showToast(message: string, action?: ToastAction): () => void {
  return presentToast(message, false, action);
}

export function showErrorToast(message: string, action?: ToastAction): void {
  presentToast(message, true, action);
}
