import type { PitchPoint } from './Pitch';

export const BENEFITS: PitchPoint[] = [
  {
    icon: 'infinite-outline',
    title: 'Unlimited reads',
    detail: 'Line, aim and pace for every putt',
  },
  {
    icon: 'golf-outline',
    title: 'Rounds in strokes gained',
    detail: 'With a recap card to share',
  },
  {
    icon: 'stats-chart-outline',
    title: 'Stats that say what to practise',
    detail: 'Your makes by distance and slope',
  },
];
