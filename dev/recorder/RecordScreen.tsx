import { format } from 'date-fns/format';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/components/app/services';
import { BottomPanel } from '@/components/camera/BottomPanel';
import { Prompt } from '@/components/camera/Prompt';
import { Shutter } from '@/components/camera/Shutter';
import { Tool } from '@/components/camera/Tool';
import { DoubleTapGuard } from '@/components/ui/DoubleTapGuard';
import { PALETTES } from '@/components/ui/theme';
import { copyFrames } from './copyFrames';
import { Recorder } from './Recorder';
import { SCRIPTS, type RecordedKind } from './scripts';
import type { Shelf } from './shelf';

interface Props {
  kind: RecordedKind;
  stimpFt: number;
  shelf: Shelf;
  /** With the error, if one ended it. */
  onEnd: (error?: unknown) => void;
}

/** Leads one recording, from its first cue to saving it. Nothing is kept of one that ends early. */
export function RecordScreen({ kind, stimpFt, shelf, onEnd }: Props): ReactNode {
  const { camera, device, motion, now } = useServices();
  const { title, filming, cues } = SCRIPTS[kind];
  const [cueIndex, setCueIndex] = useState(0);
  const [recorder] = useState(() => {
    const name = `${format(now(), 'yyyy-MM-dd-HHmmss')}-${kind}`;
    return new Recorder(shelf, name, { kind, platform: device.platform, stimpFt });
  });
  const cue = cues[cueIndex];
  const hasStarted = cueIndex > 0;

  useEffect(() => device.keepAwake(), [device]);
  useEffect(() => motion.subscribe((event) => recorder.takeEvent(event)), [motion, recorder]);

  function abandon(error?: unknown): void {
    recorder.discard();
    onEnd(error);
  }

  function attempt(work: () => void): void {
    try {
      work();
    } catch (error) {
      abandon(error);
    }
  }

  function finishCue(): void {
    if (cue.tap) recorder.takeTap(cue.tap);
    if (cueIndex < cues.length - 1) {
      setCueIndex(cueIndex + 1);
    } else {
      recorder.save();
      onEnd();
    }
  }

  return (
    <View style={styles.page}>
      {filming && (
        <camera.View
          frameSize={filming.frameSize}
          job={hasStarted ? copyFrames : undefined}
          isFocusLocked={hasStarted && filming.isFocusLocked}
          isUnderexposed={filming.isUnderexposed}
          onReport={(report) => attempt(() => recorder.takeFrame(report))}
          onError={abandon}
        />
      )}
      <BottomPanel
        controls={
          <DoubleTapGuard step={`cue-${cueIndex}`}>
            <Shutter
              label={cue.button}
              onPress={() => attempt(finishCue)}
              left={<Tool icon="trash-outline" label="Discard" onPress={abandon} />}
            />
          </DoubleTapGuard>
        }
      >
        <Prompt
          step="record"
          title={`${title}, ${cueIndex + 1} of ${cues.length}`}
          detail={cue.words}
        />
      </BottomPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'flex-end', backgroundColor: PALETTES.dark.page },
});
