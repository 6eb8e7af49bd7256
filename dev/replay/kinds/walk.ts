import { WalkInProgress } from '@/lib/survey/walk/capture/walkInProgress';
import { surveyWalk } from '@/lib/survey/walk/solve/surveyWalk';
import { answerRead, type ReadAnswer } from '../answer';
import { feedWalk, finishWork } from '../feedWalk';
import { playRecording } from '../play';
import type { Recording } from '../recording';

export function replay(recording: Recording, folder: string): ReadAnswer {
  const walk = new WalkInProgress();
  playRecording(recording, folder, feedWalk(walk));
  const { outcome } = walk.status;
  if (!outcome) return { error: 'unfinished' };

  const surveyed = outcome.ok ? finishWork(surveyWalk(outcome.value, null)) : outcome;
  return surveyed.ok
    ? answerRead(surveyed.value.survey, recording.stimpFt)
    : { error: surveyed.problem };
}
