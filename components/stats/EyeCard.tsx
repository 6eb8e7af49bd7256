import type { ReactNode } from 'react';
import { FigureTile } from '@/components/ui/FigureTile';
import { Row } from '@/components/ui/Row';
import { Text, type Tone } from '@/components/ui/Text';
import { LEAST_GUESSES, type BreakSeen, type Eye } from '@/lib/practice/eye';
import { countedGuesses, describeEye, PROGRESS_LABELS } from '@/lib/practice/words';
import { formatShare } from '@/lib/stats/words';
import { ChartCard } from './ChartCard';

const TITLE = 'Break you see';

const PROGRESS_TONES: Record<Eye['progress'], Tone> = {
  improving: 'gain',
  steady: 'text',
  slipping: 'loss',
};

interface Props {
  eye: Eye | null;
  judgedGuessCount: number;
}

export function EyeCard({ eye, judgedGuessCount }: Props): ReactNode {
  if (!eye) {
    const needed = countedGuesses(LEAST_GUESSES - judgedGuessCount);
    return (
      <ChartCard
        title={TITLE}
        summary={`${needed} to go. A guess counts on a real green, where the read is sure of a clear break.`}
      />
    );
  }
  return (
    <ChartCard title={TITLE} summary={describeEye(eye)}>
      <Row>
        <BreakSeenTile label="Left to right" seen={eye.leftToRight} />
        <BreakSeenTile label="Right to left" seen={eye.rightToLeft} />
      </Row>
      <Text variant="row" tone={PROGRESS_TONES[eye.progress]}>
        {PROGRESS_LABELS[eye.progress]}
      </Text>
    </ChartCard>
  );
}

function BreakSeenTile({ label, seen }: { label: string; seen: BreakSeen }): ReactNode {
  if (seen.share === null) return <FigureTile label={label} figure="–" caption="No guesses" />;
  const count = countedGuesses(seen.guessCount);
  return (
    <FigureTile
      label={label}
      figure={formatShare(Math.max(0, seen.share))}
      caption={seen.share < 0 ? `${count}, typically on the wrong side` : count}
    />
  );
}
