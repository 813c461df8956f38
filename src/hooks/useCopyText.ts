import { showErrorToast, showToast } from '@/components/shared/toasts';
import { useAppStores } from './useAppStores';

export function useCopyText(): (text: string) => Promise<void> {
  const { services } = useAppStores();
  return async function copyText(text) {
    try {
      await services.copyText(text);
      showToast('Copied');
    } catch {
      showErrorToast('Could not copy', { label: 'Try again', onPress: () => copyText(text) });
    }
  };
}
