import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useIsMotionReduced } from '@/components/ui/reducedMotion';
import type { PagerProps } from '@/types/pager';

export function Pager({ page, onPageChange, children }: PagerProps): ReactNode {
  const pager = useRef<PagerView>(null);
  const shownPage = useRef(page);
  const [initialPage] = useState(page);
  const isMotionReduced = useIsMotionReduced();

  useEffect(() => {
    if (page === shownPage.current) return;
    if (isMotionReduced) pager.current?.setPageWithoutAnimation(page);
    else pager.current?.setPage(page);
  }, [page, isMotionReduced]);

  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      onPageSelected={({ nativeEvent: { position } }) => {
        shownPage.current = position;
        onPageChange(position);
      }}
      style={styles.pager}
    >
      {children}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
