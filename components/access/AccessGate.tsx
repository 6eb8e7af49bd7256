import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { FREE_READS, type Feature } from '@/lib/access/access';
import { Paywall } from './Paywall';
import { useAccess } from './useAccess';

interface Props {
  feature: Feature;
  children: ReactNode;
}

/**
 * Wraps a route, so that every way into it asks the access rule. The paywall stands in the route's
 * place, which leaves the golfer where they were heading once they have a plan.
 */
export function AccessGate({ feature, children }: Props): ReactNode {
  const access = useAccess(feature);

  // A read that has begun runs to its end, although it may itself spend the last free one.
  const [hasReadBegun, setHasReadBegun] = useState(false);
  if (feature === 'read' && access === 'open' && !hasReadBegun) setHasReadBegun(true);

  if (access === 'logOnly') return <LogOnlyNotice />;
  if (access === 'open' || hasReadBegun) return children;
  if (feature === 'round') return <Paywall pitch="Score every putt against a tour player." />;
  if (feature === 'stats') return <Paywall pitch="See why you miss, and what to work on." />;
  return <Paywall pitch={`You’ve used your ${FREE_READS} free reads.`} onClose={router.back} />;
}

function LogOnlyNotice(): ReactNode {
  return (
    <Screen frame="bare">
      <Notice
        icon="book-outline"
        title="This round is Log only"
        message="Rule 4.3a doesn’t allow measuring slope in a competition or handicap round. Reads and the plumb return when you finish it."
      >
        <Button label="Go to the round" onPress={() => router.dismissTo('/round')} />
        <Button kind="quiet" label="Back" onPress={router.back} />
      </Notice>
    </Screen>
  );
}
