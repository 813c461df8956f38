import type { ReactElement } from 'react';
import { ScreenFrame } from '@/components/shared/ScreenFrame';
import { ScreenScrollView } from '@/components/shared/ScreenScrollView';
import { SectionHeading } from '@/components/shared/SectionHeading';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { useScreenNavigation } from '@/hooks/useScreenNavigation';
import { DefaultValueCards } from './components/DefaultValueCards';
import { HistoryLimitCard } from './components/HistoryLimitCard';
import { NumberSettingsCard } from './components/NumberSettingsCard';
import { ScreenSettingsCard } from './components/ScreenSettingsCard';
import { SettingLink } from './components/SettingLink';

export function SettingsScreen(): ReactElement {
  const { openScreen } = useScreenNavigation();
  return (
    <ScreenFrame title="Settings">
      <ScreenScrollView>
        <NumberSettingsCard />
        <ScreenSettingsCard />
        <DefaultValueCards />
        <SectionHeading title="History" />
        <HistoryLimitCard />
        <SurfaceCard>
          <SettingLink label="About / formulas" onPress={() => openScreen('Formulas', {})} />
        </SurfaceCard>
      </ScreenScrollView>
    </ScreenFrame>
  );
}
