import { Fragment, type ReactElement } from 'react';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { DIRECTION_NAMES } from '@/services/calculators/grade/form';
import { WALL_TYPE_NAMES } from '@/services/calculators/trench/form';
import { buildForm } from '@/services/drafts/buildForm';
import { useDraft, useSession } from '../hooks/useSession';
import { AddAreaButton } from './AddAreaButton';
import { ChoiceSegments } from './choices/ChoiceSegments';
import { KnownPairPicker } from './choices/KnownPairPicker';
import { FormSectionView } from './FormSectionView';
import { GroupChips } from './GroupChips';

/** The inputs. It re-renders when the layout changes, and not on a keystroke. */
export function FormCard(): ReactElement {
  const { module } = useSession();
  const formLayout = useDraft((draft) => draft.layout);
  const { sections, closedGroups } = buildForm(module, formLayout);
  return (
    <SurfaceCard>
      {module === 'trench' && (
        <ChoiceSegments
          choiceKey="wallType"
          accessibleName="Walls"
          labelsByValue={WALL_TYPE_NAMES}
        />
      )}
      {module === 'grade' && <KnownPairPicker />}
      {sections.map((section, index) => (
        <Fragment key={section.id}>
          <FormSectionView
            section={section}
            isDivided={index > 0 && (section.title ?? sections[index - 1]?.title) !== undefined}
          />
          {section.areaNumber === formLayout.areaCount && <AddAreaButton />}
          {section.id === 'known' && (
            <ChoiceSegments
              choiceKey="direction"
              accessibleName="Direction"
              labelsByValue={DIRECTION_NAMES}
            />
          )}
        </Fragment>
      ))}
      <GroupChips groups={closedGroups} />
    </SurfaceCard>
  );
}
