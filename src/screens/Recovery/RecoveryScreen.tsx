import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';
import { StatePanel } from '@/components/shared/StatePanel';
import { createThemedStyles } from '@/theme/usePalette';

/** Replaces the navigator after a render error. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <SafeAreaView style={useStyles().screen}>
      <StatePanel
        isProblem
        icon="traffic-cone"
        title="Something went wrong"
        message="That screen could not be shown. Your history and the numbers you typed are still here."
        actionLabel="Back to Home"
        onAction={resetErrorBoundary}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, paddingTop: 96, backgroundColor: colors.background },
}));
