import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';
import { FontScaleLimit } from './FontScaleLimit';

interface Props extends PropsWithChildren {
  title: string;
  /** The buttons, which stay visible while the content scrolls. */
  actions: ReactElement;
  /** Called by Android back. */
  onClose: () => void;
  /** Android shows no keyboard for an input that takes the focus before this is called. */
  onShow?: () => void;
  /** True when the content is a list that scrolls itself. */
  hasOwnScroll?: boolean;
}

/** A card over the screen, low enough to reach with a thumb. It is open while it is mounted. */
export function Dialog(props: Props): ReactElement {
  const { title, actions, onClose, onShow, hasOwnScroll, children } = props;
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onShow={onShow}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.scrim}
      >
        <View style={[styles.frame, { marginTop: top, marginBottom: bottom }]}>
          <View style={styles.card}>
            <FontScaleLimit isLifted>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {hasOwnScroll ? (
                children
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  style={styles.scroll}
                  contentContainerStyle={styles.content}
                >
                  {children}
                </ScrollView>
              )}
            </FontScaleLimit>
            <FontScaleLimit>
              <View style={styles.actions}>{actions}</View>
            </FontScaleLimit>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, padding: SPACING.md, alignItems: 'center', justifyContent: 'flex-end' },
  card: {
    width: '100%',
    maxWidth: 480,
    flexShrink: 1,
    padding: SPACING.lg,
    paddingTop: 20,
    gap: SPACING.md,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.xs },
}));
