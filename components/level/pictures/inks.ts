import { PALETTES } from '@/components/ui/theme';

export interface Inks {
  ground: string;
  line: string;
  ball: string;
}

const { accent, onAccent, page, text } = PALETTES.dark;

export const GOLD_ON_BLACK: Inks = { ground: page, line: accent, ball: text };
export const BLACK_ON_GOLD: Inks = { ground: accent, line: onAccent, ball: text };
