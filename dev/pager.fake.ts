import type { ReactNode } from 'react';
import type { PagerProps } from '@/types/pager';

/** Shows the current page, and can't be swiped. */
export function FakePager({ page, children }: PagerProps): ReactNode {
  return children[page];
}
