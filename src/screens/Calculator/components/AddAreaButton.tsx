import type { ReactElement } from 'react';
import { AppText } from '@/components/shared/AppText';
import { Chip } from '@/components/shared/Chip';
import { MAXIMUM_AREA_COUNT } from '@/services/calculators/shared/areas';
import { useAddArea } from '../hooks/useAddArea';
import { useDraft } from '../hooks/useSession';

/** Follows the last area, so that adding the next one needs no scrolling. */
export function AddAreaButton(): ReactElement {
  const addArea = useAddArea();
  const isFull = useDraft((draft) => draft.layout.areaCount >= MAXIMUM_AREA_COUNT);
  if (!isFull) {
    return (
      <Chip label="Area" accessibleName="Add Area" icon="plus" tone="tinted" onPress={addArea} />
    );
  }
  return (
    <AppText variant="label" color="secondaryText">
      {`One calculation holds up to ${MAXIMUM_AREA_COUNT} areas.`}
    </AppText>
  );
}
