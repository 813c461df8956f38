import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '@/theme/layout';
import { SPACING, TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { FontScaleLimit } from './FontScaleLimit';
import { Touchable } from './Touchable';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface Props {
  message: string;
  isError: boolean;
  action?: ToastAction;
}

export function ToastCard({ message, isError, action }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={layout.column}>
      <FontScaleLimit>
        <View style={[layout.row, styles.toast, isError && styles.errorToast]}>
          {isError && <Icon name="alert-circle-outline" color="toastError" />}
          <AppText color="onFooter" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <Touchable
              role="button"
              aria-label={action.label}
              onPress={action.onPress}
              style={styles.action}
            >
              <AppText variant="button" color="highlight">
                {action.label}
              </AppText>
            </Touchable>
          )}
        </View>
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    borderRadius: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.toastBorder,
    backgroundColor: colors.toast,
  },
  errorToast: { borderWidth: 2, borderColor: colors.toastError },
  message: { flex: 1, paddingVertical: SPACING.sm },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    marginRight: -SPACING.lg,
  },
}));
