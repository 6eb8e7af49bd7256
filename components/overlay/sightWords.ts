import type { ComponentProps } from 'react';
import type { StatusPill } from '@/components/camera/StatusPill';
import type { SightingStage } from '@/lib/overlay/sighting';

interface SightWords {
  status: ComponentProps<typeof StatusPill>;
  prompt?: { title: string; detail: string };
  /** One line, where a prompt would cover the far end of the putt. */
  hint?: string;
}

/** The ball is always tapped "in the picture", lest the golfer be told to touch it. */
export const SIGHT_WORDS: Record<SightingStage, SightWords> = {
  searching: {
    status: { label: 'Sighting' },
    prompt: {
      title: 'Sight the ball and cup',
      detail: 'Stand two steps behind the ball. No line? Tap it, or its marker, in the picture.',
    },
  },
  lost: {
    status: { label: 'Sight again', kind: 'warning' },
    prompt: {
      title: 'Sight the ball and cup again',
      detail: 'Hold still behind the ball. No line? Tap it, or its marker, in the picture.',
    },
  },
  noCup: {
    status: { label: 'Tap the cup', kind: 'warning' },
    hint: 'Not your ball in the ring? Use Sight.',
  },
  several: {
    status: { label: 'Which one?', kind: 'warning' },
    prompt: { title: 'More than one putt fits', detail: 'Tap your ball in the picture.' },
  },
  misfit: {
    status: { label: 'Doesn’t fit', kind: 'warning' },
    prompt: {
      title: 'That doesn’t fit this putt',
      detail: 'Tap your ball’s picture, then the cup’s, or check the length under Adjust.',
    },
  },
  needsBall: {
    status: { label: 'Sighting' },
    prompt: {
      title: 'Point out the ball',
      detail: 'Aim the ring at it and press Ball, or tap its picture.',
    },
  },
  needsCup: {
    status: { label: 'Sighting' },
    prompt: {
      title: 'Point out the cup',
      detail: 'Aim the ring at it and press Cup, or tap its picture.',
    },
  },
  held: { status: { label: 'Line locked', kind: 'good' }, hint: 'Wrong ball or cup? Use Sight.' },
};
