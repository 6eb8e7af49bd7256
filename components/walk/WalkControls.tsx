import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Shutter } from '@/components/camera/Shutter';
import { Tool } from '@/components/overlay/ToolRail';
import type { LiveWalk } from './useWalk';
import { STEP_WORDS } from './walkWords';

interface Props {
  live: LiveWalk;
  canReadNow: boolean;
  onRestart: () => void;
  onUseLevel: () => void;
}

/** They stay in one row at any text size, so that the panel never rises over the ring. */
export function WalkControls({ live, canReadNow, onRestart, onUseLevel }: Props): ReactNode {
  const { step, canTap } = live.status;
  return (
    <View style={styles.row}>
      <View style={styles.third}>
        {step === 'mark' ? (
          <Tool icon="swap-horizontal-outline" label="Level read" onPress={onUseLevel} />
        ) : (
          <Tool icon="refresh-outline" label="Restart" onPress={onRestart} />
        )}
      </View>
      <View style={styles.third}>
        <Shutter label={STEP_WORDS[step].shutter} disabled={!canTap} onPress={live.tap} />
      </View>
      <View style={styles.third}>
        {canReadNow && <Tool icon="flash-outline" label="Read now" onPress={live.readNow} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  third: { flex: 1 },
});
