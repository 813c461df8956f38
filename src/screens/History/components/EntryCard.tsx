import { type ReactElement, useMemo } from 'react';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { IconCircle } from '@/components/shared/IconCircle';
import { ModuleIcon } from '@/components/shared/ModuleIcon';
import { useCardStyle } from '@/components/shared/SurfaceCard';
import { useAppStores, useSettings } from '@/hooks/useAppStores';
import { useScreenSize } from '@/hooks/useScreenSize';
import { summarizeEntry } from '@/services/history/summarizeEntry';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles, usePalette } from '@/theme/usePalette';
import type { EntryRow } from '@/types/storage';

const ACCESSIBILITY_ACTIONS = [
  { name: 'delete', label: 'Delete' },
  { name: 'longpress', label: 'Select' },
];

interface Props {
  row: EntryRow;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  onPress: () => void;
  onSelect: () => void;
  onDelete: () => void;
}

/** It shows a press with a tint, because at reduced opacity the Delete panel would show through. */
export function EntryCard({ row, isSelected, onPress, onSelect, onDelete }: Props): ReactElement {
  const styles = useStyles();
  const cardStyle = useCardStyle();
  const { colors } = usePalette();
  const { hasLargeText } = useScreenSize();
  const { locale } = useAppStores();
  const decimals = useSettings((state) => state.settings.decimals);
  const summary = useMemo(() => summarizeEntry(row, decimals, locale), [row, decimals, locale]);
  const { module, title, time, result, detail } = summary;
  const isSelecting = isSelected !== undefined;

  function performAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') onDelete();
    else onSelect();
  }

  function renderIcon(): ReactElement {
    if (isSelected)
      return <IconCircle name="check-bold" color={colors.onAccent} tint={colors.accent} />;
    if (isSelecting) return <View style={styles.emptyCheck} />;
    if (module) return <ModuleIcon module={module} />;
    return (
      <IconCircle name="file-alert-outline" color={colors.warning} tint={colors.warningTint} />
    );
  }

  return (
    <Pressable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[result, title, detail, time].filter(Boolean).join(', ')}
      accessibilityActions={isSelecting ? undefined : ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={performAction}
      onPress={onPress}
      onLongPress={onSelect}
      style={({ pressed }) => [
        cardStyle,
        styles.card,
        isSelected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {renderIcon()}
      <View style={layout.fill}>
        <View style={styles.titleRow}>
          <AppText
            variant="label"
            color="secondaryText"
            style={hasLargeText ? styles.fullWidthTitle : styles.title}
          >
            {title}
          </AppText>
          <AppText variant="label" color="secondaryText">
            {time}
          </AppText>
        </View>
        <AppText variant="result">{result}</AppText>
        <AppText variant="label" color="secondaryText" numberOfLines={2}>
          {detail}
        </AppText>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  selected: { boxShadow: `inset 0 0 0 2px ${colors.accent}` },
  pressed: { backgroundColor: colors.accentTint },
  emptyCheck: {
    width: 28,
    height: 28,
    margin: 6,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  title: { flex: 1 },
  fullWidthTitle: { width: '100%' },
}));
