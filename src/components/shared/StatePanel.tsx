import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import { type ToneName, TONES } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { SurfaceCard } from './SurfaceCard';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
  actionTone?: ToneName;
  isProblem?: boolean;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function StatePanel(props: Props): ReactElement {
  const { icon, title, message, actionLabel, onAction, actionTone, isProblem } = props;
  const { colors } = usePalette();
  const { fill, content } = TONES[isProblem ? 'warning' : 'tinted'];
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.column, styles.content]}
    >
      <SurfaceCard style={styles.card}>
        <IconCircle name={icon} color={colors[content]} tint={colors[fill]} size={72} />
        <AppText role="heading" variant="heading" style={layout.centeredText}>
          {title}
        </AppText>
        <AppText color="secondaryText" style={layout.centeredText}>
          {message}
        </AppText>
        <ActionButton
          label={actionLabel}
          tone={actionTone}
          onPress={onAction}
          style={styles.action}
        />
      </SurfaceCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: '40%' },
  card: { alignItems: 'center', padding: SPACING.xl, paddingTop: 32 },
  action: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xl },
});
