import type { ReactElement } from 'react';

export interface PagerProps {
  /** Counts from 0. */
  page: number;
  /** Called when the golfer swipes to another page. */
  onPageChange: (page: number) => void;
  /** One view for each page. */
  children: ReactElement[];
}
