import type { ReactElement } from 'react';
import { View } from 'react-native';
import { announceText, useSettledEffect } from '@/hooks/useSettledEffect';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  kind: 'error' | 'warning';
  message: string;
}

/** A line under a field. Screen readers announce it once typing pauses. */
export function InlineMessage({ kind, message }: Props): ReactElement {
  useSettledEffect(message, announceText);
  return (
    <View style={layout.row}>
      <Icon name={kind === 'error' ? 'alert-circle-outline' : 'lightbulb-outline'} color={kind} />
      <AppText variant="chip" color={kind} style={layout.fill}>
        {message}
      </AppText>
    </View>
  );
}
