import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { PALETTES, SPACE } from '@/components/ui/theme';
import { Root } from '@/Root';
import { createStore } from '@/store/createStore';
import { DevPanel } from './panel/DevPanel';
import { CanvasViewfinder } from './simulator/browser/CanvasViewfinder';
import { followPrompts } from './simulator/browser/followPrompts';
import { createStandIns } from './standIns';
import { BrowserStorage, keepAcrossReloads } from './storage.browser';

const WIDEST_PHONE = 430;
const PANEL_WIDTH = 320;
const SIDE_BY_SIDE_WIDTH = WIDEST_PHONE + SPACE.section + PANEL_WIDTH;

/** A browser lays a modal over the whole window, where a sheet would straddle the panel. */
const SHEETS_OVER_PHONE = `@media (min-width: ${SIDE_BY_SIDE_WIDTH}px) {
  div[aria-modal] {
    left: calc(50% - ${SIDE_BY_SIDE_WIDTH / 2}px);
    width: ${WIDEST_PHONE}px;
    box-shadow: 0 0 0 100vw ${PALETTES.dark.backdrop};
  }
}`;

/** The app at a phone's width, with the dev panel beside it, or below it in a narrow window. */
export function InBrowser(): ReactNode {
  const [storage] = useState(() => new BrowserStorage());
  const [standIns] = useState(() => {
    const created = createStandIns(storage, CanvasViewfinder);
    keepAcrossReloads(created.billing);
    return created;
  });
  const [store] = useState(() => createStore(standIns));
  useEffect(() => followPrompts(standIns.simulator), [standIns]);
  const { width, height } = useWindowDimensions();
  return (
    <ScrollView style={styles.desk} contentContainerStyle={styles.layout}>
      <style>{SHEETS_OVER_PHONE}</style>
      <View testID="phone" style={[styles.phone, { width: Math.min(width, WIDEST_PHONE), height }]}>
        <Root services={standIns} store={store} />
      </View>
      <View testID="dev-panel" style={[styles.panel, { height }]}>
        <DevPanel standIns={standIns} storage={storage} store={store} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  desk: { backgroundColor: PALETTES.dark.border },
  layout: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACE.section,
  },
  phone: { overflow: 'hidden' },
  panel: { width: PANEL_WIDTH },
});
