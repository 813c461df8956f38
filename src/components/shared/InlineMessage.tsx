import type { ReactElement } from 'react';
import { View } from 'react-native';
import { announceText, useSettledEffect } from '@/hooks/useSettledEffect';
import { layout } from '@/theme/layout';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface Props {
  kind: 'error' | 'warning';
  message: string;
  /** The field's label, shown unless `message` already names it. */
  subject?: string;
}

/** A line under a field. Screen readers announce it once typing pauses. */
export function InlineMessage({ kind, message, subject = '' }: Props): ReactElement {
  useSettledEffect(message, announceText);
  const namesSubject = message.toLowerCase().includes(subject.toLowerCase());
  return (
    <View accessible style={layout.row}>
      <Icon name={kind === 'error' ? 'alert-circle-outline' : 'lightbulb-outline'} color={kind} />
      <View style={layout.fill}>
        {!namesSubject && (
          <AppText variant="label" color={kind}>
            {subject}
          </AppText>
        )}
        <AppText variant="chip" color={kind}>
          {message}
        </AppText>
      </View>
    </View>
  );
}
