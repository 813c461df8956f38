import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme/metrics';
import { AppText } from './AppText';

interface Props {
  title: string;
}

export function SectionHeading({ title }: Props): ReactElement {
  return (
    <AppText role="heading" variant="chip" color="secondaryText" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: SPACING.xs, marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
