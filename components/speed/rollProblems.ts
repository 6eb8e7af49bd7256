import type { ProblemText } from '@/components/capture/CaptureProblem';
import { formatDistance } from '@/lib/format/distance';
import type { RollMishap, RollProblem } from '@/lib/speed/roll';
import type { Units } from '@/types/settings';

const MISHAPS: Record<RollMishap, ProblemText> = {
  noBall: {
    icon: 'search-outline',
    title: 'No ball found',
    message:
      'Put a white, yellow or orange ball a pace in front of you, and keep it in the lower half of the picture.',
  },
  noTurf: {
    icon: 'moon-outline',
    title: 'Can’t see the green',
    message:
      'It may be too dark, or something may be covering the lens. A preset works at any hour.',
  },
  phoneMoved: {
    icon: 'phone-portrait-outline',
    title: 'The phone moved too much',
    message: 'Hold it still until the ball stops, or prop it against your bag.',
  },
  leftView: {
    icon: 'scan-outline',
    title: 'The ball left the view',
    message: 'Roll it straight away from the phone, with the far end of its run in the picture.',
  },
  lostSight: {
    icon: 'eye-off-outline',
    title: 'Lost sight of the ball',
    message: 'Something hid it, or it ran into glare. Try a clear stretch in even light.',
  },
  hitBall: {
    icon: 'git-branch-outline',
    title: 'The ball hit another',
    message: 'Clear the other balls from its way, so that only the grass slows it.',
  },
  holed: {
    icon: 'golf-outline',
    title: 'The ball dropped in a cup',
    message: 'Good putt, but it has to stop by itself. Aim away from the holes.',
  },
  impossibleSpeed: {
    icon: 'speedometer-outline',
    title: 'No green runs at that speed',
    message:
      'The ball may have bounced, or met a steep slope or the fringe. Try a flatter stretch.',
  },
};

export function describeRollProblem(problem: RollProblem, units: Units): ProblemText {
  if (!('rollDistM' in problem)) return MISHAPS[problem.cause];
  const feet = formatDistance(problem.rollDistM, 'ft');
  const distance = units === 'ft' ? feet : `${feet} (${formatDistance(problem.rollDistM, 'm')})`;
  const advice = problem.cause === 'tooShort' ? 'more firmly' : 'more gently';
  return {
    icon: 'resize-outline',
    title: 'Roll 8–15 ft',
    message: `That one went ${distance}. Roll it ${advice}, to stop about four paces away.`,
  };
}
