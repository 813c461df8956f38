import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/usePalette';
import type { FormSection } from '@/types/form';
import { SoilPicker } from './choices/SoilPicker';
import { WallSlopePicker } from './choices/WallSlopePicker';
import { FieldGrid } from './FieldGrid';
import { FormSectionHeader } from './FormSectionHeader';
import { SectionResults } from './SectionResults';

interface Props {
  section: FormSection;
  isDivided: boolean;
}

export const FormSectionView = memo(function FormSectionView(props: Props): ReactElement {
  const { section, isDivided } = props;
  const styles = useStyles();
  return (
    <View style={[styles.section, isDivided && styles.divided]}>
      {section.title !== undefined && <FormSectionHeader section={section} />}
      {section.id === 'soil' && <SoilPicker />}
      <FieldGrid fields={section.fields} />
      {section.fields.some(({ key }) => key === 'wallSlope') && <WallSlopePicker />}
      <SectionResults sectionId={section.id} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  section: { gap: 10 },
  divided: { paddingTop: SPACING.md, borderTopWidth: 1, borderTopColor: colors.divider },
}));
