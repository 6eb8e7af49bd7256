import type { ReactNode } from 'react';
import { Prompt } from '@/components/camera/Prompt';
import type { SightingStage } from '@/lib/overlay/sighting';

type Stage = Exclude<SightingStage, 'held'>;

const PROMPTS: Record<Stage, { title: string; detail: string }> = {
  searching: {
    title: 'Sight the ball and cup',
    detail:
      'Stand two steps behind the ball. If no line appears, tap the ball’s picture, then the cup’s.',
  },
  noCup: { title: 'Where is the cup?', detail: 'The ball is in view. Tap the cup in the picture.' },
  misfit: {
    title: 'That doesn’t fit this putt',
    detail:
      'From behind your ball, tap its picture, then the cup’s. Check the length under Adjust.',
  },
  lost: {
    title: 'Sight the ball and cup again',
    detail: 'The phone has moved off. Hold it still behind the ball, with both in view.',
  },
  needsBall: {
    title: 'Point out the ball',
    detail: 'Put it in the ring and press Ball, or tap its picture.',
  },
  needsCup: {
    title: 'Point out the cup',
    detail: 'Put it in the ring and press Cup, or tap its picture.',
  },
};

export function SightPrompt({ stage }: { stage: Stage }): ReactNode {
  return <Prompt step="sight" {...PROMPTS[stage]} />;
}
