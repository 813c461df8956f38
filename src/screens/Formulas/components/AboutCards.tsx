import type { ReactElement } from 'react';
import { AppText } from '@/components/shared/AppText';
import { SurfaceCard } from '@/components/shared/SurfaceCard';
import { useAppStores } from '@/hooks/useAppStores';
import { bindUnits } from '@/utils/text';

const ABOUT_SECTIONS = [
  {
    title: 'Privacy',
    paragraphs: [
      'Roadbed works offline. It has no account, asks for no permission, and collects and sends nothing. A calculation leaves the app only when you copy or share it.',
      'On an iPhone or iPad, your own iCloud or computer backup can contain your history and settings. On Android they are left out of Google’s backup, but a phone-to-phone transfer that you start may copy them.',
    ],
  },
  {
    title: 'Where the defaults come from',
    paragraphs: [
      'They are common estimating figures, not test results. Replace them with your mix design, supplier’s tickets or soil report in Settings.',
      'Asphalt is 145 pcf (2323 kg/m³), the usual figure for compacted dense-graded hot mix. Compacted, aggregate base is 140 pcf, subbase 135, crushed stone 125 and gravel 130.',
      'Swell is 12% for sand, 25% for common earth, 35% for clay and 50% for rock, which weigh 100, 126, 115 and 174 pcf in the ground.',
      'An efficiency of 83% is a 50-minute working hour. A compaction factor of 1.25 and a 25% roll-down are the quarter-inch-per-inch rule of thumb.',
      'Wall slopes A, B and C are the steepest that US OSHA allows for those soil types (29 CFR 1926, Subpart P). Roadbed gives quantities, not a trench safety design.',
    ],
  },
  {
    title: 'Units and rounding',
    paragraphs: [
      'A ton is the US ton of 2,000 lb, and t is the tonne of 1,000 kg. Conversions are exact: 1 ft is 0.3048 m, 1 lb is 0.45359237 kg and 1 US gallon is 3.785411784 L.',
      'Numbers are rounded only for display. Truck counts always round up.',
    ],
  },
];

export function AboutCards(): ReactElement {
  const { appVersion } = useAppStores().services;
  const appSection = {
    title: `Roadbed ${appVersion}`,
    paragraphs: [
      'Road and earthwork quantities, right on the job site. Pick a calculator above to see its formulas.',
    ],
  };
  return (
    <>
      {[appSection, ...ABOUT_SECTIONS].map(({ title, paragraphs }) => (
        <SurfaceCard key={title}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} variant="paragraph" color="secondaryText">
              {bindUnits(paragraph)}
            </AppText>
          ))}
        </SurfaceCard>
      ))}
    </>
  );
}
