import type { ReactElement } from 'react';
import type { StyleProp, TextStyle } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import type { Figure } from '@/types/report';
import { allowGroupBreaks, getUnitSeparator } from '@/utils/text';

interface Props {
  figure: Figure;
  style?: StyleProp<TextStyle>;
}

/** A bold number with a lighter unit. */
export function FigureText({ figure, style }: Props): ReactElement {
  return (
    <AppText variant="result" style={style}>
      {allowGroupBreaks(figure.text)}
      <AppText color="secondaryText">{getUnitSeparator(figure.unit) + figure.unit}</AppText>
    </AppText>
  );
}
