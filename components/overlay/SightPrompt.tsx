import type { ComponentProps, ReactNode } from 'react';
import { Prompt } from '@/components/camera/Prompt';
import { StatusPill } from '@/components/camera/StatusPill';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { SightingStage } from '@/lib/overlay/sighting';

const STATUSES: Record<SightingStage, ComponentProps<typeof StatusPill>> = {
  searching: { label: 'Sighting' },
  needsBall: { label: 'Sighting' },
  needsCup: { label: 'Sighting' },
  noCup: { label: 'Tap the cup', kind: 'warning' },
  misfit: { label: 'Doesn’t fit', kind: 'warning' },
  lost: { label: 'Sight again', kind: 'warning' },
  held: { label: 'Line locked', kind: 'good' },
};

/** A missing cup has only its status. A prompt would cover the far end of the putt. */
const PROMPTS = {
  searching: {
    title: 'Sight the ball and cup',
    detail: 'Stand two steps behind the ball. No line? Tap each in the picture.',
  },
  misfit: {
    title: 'That doesn’t fit this putt',
    detail: 'Tap your ball’s picture, then the cup’s, or check the length under Adjust.',
  },
  lost: {
    title: 'Sight the ball and cup again',
    detail: 'Hold the phone still behind the ball. No line? Tap each in the picture.',
  },
  needsBall: {
    title: 'Point out the ball',
    detail: 'Aim the ring at it and press Ball, or tap its picture.',
  },
  needsCup: {
    title: 'Point out the cup',
    detail: 'Aim the ring at it and press Cup, or tap its picture.',
  },
};

export function SightStatus({ stage }: { stage: SightingStage }): ReactNode {
  useAnnouncement(stage in PROMPTS ? null : STATUSES[stage].label);
  return <StatusPill {...STATUSES[stage]} />;
}

export function SightPrompt({ stage }: { stage: keyof typeof PROMPTS }): ReactNode {
  return <Prompt step="sight" {...PROMPTS[stage]} />;
}
