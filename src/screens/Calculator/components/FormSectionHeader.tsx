import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/shared/ActionButton';
import { AppText } from '@/components/shared/AppText';
import { showToast } from '@/components/shared/toasts';
import { removeArea, restoreArea } from '@/services/drafts/editAreas';
import { closeGroup } from '@/services/drafts/editDraft';
import { layout } from '@/theme/layout';
import { SPACING } from '@/theme/metrics';
import type { FormSection } from '@/types/form';
import { useSession } from '../hooks/useSession';

interface Props {
  section: FormSection;
}

export function FormSectionHeader({ section }: Props): ReactElement {
  const { id, title, description, isGroup, areaNumber } = section;
  const { getDraft, updateDraft } = useSession();

  function removeSection(): void {
    if (areaNumber === undefined) {
      updateDraft((draft) => closeGroup(draft, id));
      return;
    }
    const previousDraft = getDraft();
    updateDraft((draft) => removeArea(draft, areaNumber));
    const subject = previousDraft.layout.areaCount === 1 ? 'End width and count' : title;
    showToast(`${subject} removed`, {
      label: 'Undo',
      onPress: () => updateDraft((draft) => restoreArea(draft, previousDraft, areaNumber)),
    });
  }

  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <AppText role="heading" variant="button">
          {title}
        </AppText>
        {description !== undefined && (
          <AppText variant="label" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {(isGroup || areaNumber !== undefined) && (
        <ActionButton
          label={`Remove ${title}`}
          icon="close"
          tone="card"
          isIconOnly
          onPress={removeSection}
          style={styles.remove}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  remove: { marginVertical: -10, marginRight: -SPACING.sm },
});
