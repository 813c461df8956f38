import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/shared/AppText';
import { Icon, type IconName } from '@/components/shared/Icon';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/metrics';
import { type Tone, TONES } from '@/theme/tones';
import { usePalette } from '@/theme/usePalette';
import type { Notice } from '@/types/report';
import { bindUnits } from '@/utils/text';

const NOTICE_STYLES: Record<Notice['tone'], Tone & { icon: IconName }> = {
  info: { ...TONES.tinted, icon: 'information-outline' },
  warning: { ...TONES.warning, icon: 'alert-outline' },
  success: { ...TONES.success, icon: 'check-circle-outline' },
};

interface Props {
  notice: Notice;
}

export function NoticeBanner({ notice }: Props): ReactElement {
  const { fill, content, icon } = NOTICE_STYLES[notice.tone];
  const backgroundColor = usePalette().colors[fill];
  return (
    <View accessible style={[styles.banner, { backgroundColor }]}>
      <Icon name={icon} color={content} size={20} />
      <View style={layout.fill}>
        {notice.title !== undefined && (
          <AppText variant="strong" color={content}>
            {notice.title}
          </AppText>
        )}
        <AppText color={content} style={styles.message}>
          {bindUnits(notice.message)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.input,
  },
  message: { fontSize: 14, lineHeight: 20 },
});
