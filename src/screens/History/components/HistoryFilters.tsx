import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { Chip } from '@/components/shared/Chip';
import { ChipRow } from '@/components/shared/ChipRow';
import { Icon } from '@/components/shared/Icon';
import { FontScaleLimit } from '@/components/shared/FontScaleLimit';
import { layout } from '@/theme/layout';
import {
  PINNED_FONT_SCALE_LIMIT,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
  TYPOGRAPHY,
} from '@/theme/metrics';
import { createThemedStyles, usePalette } from '@/theme/usePalette';
import type { ModuleId } from '@/types/calculation';
import type { HistoryFilter } from '@/types/storage';
import { MAXIMUM_NOTE_LENGTH } from '@/utils/notes';

const MODULE_FILTERS: { module: ModuleId | null; label: string }[] = [
  { module: null, label: 'All' },
  { module: 'asphalt', label: 'Asphalt' },
  { module: 'base', label: 'Base' },
  { module: 'truck', label: 'Truck' },
  { module: 'trench', label: 'Trench' },
  { module: 'grade', label: 'Grade' },
];

interface Props {
  filter: HistoryFilter;
  onChange: (changes: Partial<HistoryFilter>) => void;
}

export function HistoryFilters({ filter, onChange }: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = usePalette();
  return (
    <View style={[layout.column, styles.filters]}>
      <View style={[layout.row, styles.search]}>
        <Icon name="magnify" color="secondaryText" />
        <TextInput
          role="searchbox"
          aria-label="Search notes"
          placeholder="Search notes"
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          returnKeyType="search"
          autoCorrect={false}
          autoCapitalize="none"
          maxLength={MAXIMUM_NOTE_LENGTH}
          maxFontSizeMultiplier={PINNED_FONT_SCALE_LIMIT}
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ searchText })}
          style={styles.input}
        />
        {filter.searchText !== '' && (
          <ActionButton
            label="Clear search"
            icon="close"
            tone="card"
            isIconOnly
            onPress={() => onChange({ searchText: '' })}
          />
        )}
      </View>
      <FontScaleLimit>
        <ChipRow surface="background">
          {MODULE_FILTERS.map(({ module, label }) => (
            <Chip
              key={label}
              role="radio"
              label={label}
              isChecked={module === filter.module}
              onPress={() => onChange({ module })}
            />
          ))}
        </ChipRow>
      </FontScaleLimit>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filters: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  search: { paddingLeft: SPACING.lg, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontSize: 16,
    color: colors.text,
  },
}));
