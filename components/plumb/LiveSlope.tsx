import { useEffect, useState, type ReactNode } from 'react';
import { StatusPill } from '@/components/camera/StatusPill';
import type { Plumb } from '@/lib/plumb/plumb';
import { SideArrow, type Side } from './SideArrow';

const REFRESH_MS = 100;

function sideOf(slopePct: number): Side {
  if (slopePct === 0) return { toward: null, label: 'Too close to call' };
  const toward = slopePct > 0 ? 'right' : 'left';
  return { toward, label: `Falls ${Math.abs(slopePct)}% ${toward}` };
}

/** It looks at the plumb several times a second, so that the rest of the screen need not render. */
export function LiveSlope({ plumb }: { plumb: Pick<Plumb, 'slopePct'> }): ReactNode {
  const [slopePct, setSlopePct] = useState(plumb.slopePct);
  useEffect(() => {
    const timer = setInterval(() => setSlopePct(plumb.slopePct), REFRESH_MS);
    return () => clearInterval(timer);
  }, [plumb]);

  if (slopePct === null) return <StatusPill kind="warning" label="Hold upright" />;
  return <SideArrow {...sideOf(slopePct)} />;
}
