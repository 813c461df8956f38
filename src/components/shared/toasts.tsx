import { toast } from 'sonner-native';
import { announceText } from '@/hooks/useSettledEffect';
import { type ToastAction, ToastCard } from './ToastCard';

const CONFIRMATION_DURATION_MS = 2500;
/** Long enough to read an error, or to reach Undo with a glove on. */
const ATTENTION_DURATION_MS = 8000;

export const SAVE_FAILED_MESSAGE = 'Could not save to history';

export function dismissToast(): void {
  toast.dismiss();
}

/** Shows one toast at a time. Its action runs at most once. */
function presentToast(message: string, isError: boolean, action?: ToastAction): void {
  let hasActionRun = false;
  const singleUseAction = action && {
    label: action.label,
    onPress: (): void => {
      if (hasActionRun) return;
      hasActionRun = true;
      dismissToast();
      action.onPress();
    },
  };

  dismissToast();
  toast.custom(<ToastCard message={message} isError={isError} action={singleUseAction} />, {
    duration: isError || action ? ATTENTION_DURATION_MS : CONFIRMATION_DURATION_MS,
  });
  announceText(action ? `${message}. ${action.label} is available.` : message);
}

export function showToast(message: string, action?: ToastAction): void {
  presentToast(message, false, action);
}

export function showErrorToast(message: string, action?: ToastAction): void {
  presentToast(message, true, action);
}
