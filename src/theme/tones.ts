import type { ColorName } from './palette';

export interface Tone {
  fill: ColorName;
  content: ColorName;
}

/** The fill and content colours of buttons, chips and notices. */
export const TONES = {
  accent: { fill: 'accent', content: 'onAccent' },
  tinted: { fill: 'accentTint', content: 'accent' },
  card: { fill: 'card', content: 'text' },
  neutral: { fill: 'background', content: 'text' },
  destructive: { fill: 'error', content: 'onError' },
  destructiveTinted: { fill: 'errorTint', content: 'error' },
  warning: { fill: 'warningTint', content: 'warning' },
  success: { fill: 'successTint', content: 'success' },
  footer: { fill: 'footerButton', content: 'onFooter' },
  footerInverse: { fill: 'onFooter', content: 'onHighlight' },
  highlight: { fill: 'highlight', content: 'onHighlight' },
} satisfies Record<string, Tone>;

export type ToneName = keyof typeof TONES;
