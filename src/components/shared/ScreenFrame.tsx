import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { useScreenSize } from '@/hooks/useScreenSize';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';

interface Props extends PropsWithChildren {
  title: string;
  /** Replaces the back button. */
  leadingAction?: ReactNode;
  trailingActions?: ReactNode;
}

/** A screen with its header. The children handle the bottom inset. */
export function ScreenFrame(props: Props): ReactElement {
  const { title, leadingAction, trailingActions, children } = props;
  const { goBack } = useScreenNavigation();
  const { isNarrow } = useScreenSize();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={layout.fill}>
      <FontScaleLimit>
        <View style={[layout.column, layout.row, styles.header]}>
          {leadingAction ?? (
            <ActionButton
              label="Back"
              icon="chevron-left"
              tone="card"
              isIconOnly
              onPress={goBack}
            />
          )}
          <AppText role="heading" variant={isNarrow ? 'heading' : 'title'} style={styles.title}>
            {title}
          </AppText>
          {trailingActions}
        </View>
      </FontScaleLimit>
      {children}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, marginLeft: 2 },
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
