import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CameraShell } from '@/components/camera/CameraShell';
import { Prompt } from '@/components/camera/Prompt';
import { StatusPill } from '@/components/camera/StatusPill';
import { StepCounter } from '@/components/camera/StepCounter';
import { Text } from '@/components/ui/Text';
import { SPACE } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { LevelState } from '@/lib/survey/level/capture';
import { levelWords } from './levelWords';
import { CalibrationPicture } from './pictures/CalibrationPicture';
import { BLACK_ON_GOLD, GOLD_ON_BLACK } from './pictures/inks';
import { PuttPicture } from './pictures/PuttPicture';

const STATUSES: Record<LevelState['phone'], ComponentProps<typeof StatusPill>> = {
  free: { label: 'Level read' },
  awaited: { label: 'Settling' },
  taken: { label: 'Rest taken', kind: 'good' },
  notTurned: { label: 'Not counted', kind: 'warning' },
};

interface Props {
  state: LevelState;
  controls?: ReactNode;
  onClose: () => void;
  /** Goes under the prompt. */
  children?: ReactNode;
}

/** A step of a level read. The whole screen is gold from a rest being taken until the phone is lifted. */
export function LevelSteps({ state, controls, onClose, children }: Props): ReactNode {
  const { headline, ...prompt } = levelWords(state);
  const isTaken = state.phone === 'taken';
  const isCalibrating = state.step === 'calibrate';
  const inks = isTaken ? BLACK_ON_GOLD : GOLD_ON_BLACK;
  const Picture = isCalibrating ? CalibrationPicture : PuttPicture;

  // This cuts short the prompt's own announcement, so it repeats it.
  useAnnouncement(isTaken ? `${headline}. ${prompt.title}. ${prompt.detail}` : null);

  return (
    <CameraShell
      onClose={onClose}
      backdrop={<View style={[styles.fill, { backgroundColor: inks.ground }]} />}
      status={<StatusPill {...STATUSES[state.phone]} />}
      corner={!isCalibrating && <StepCounter step={state.step === 'ball' ? 1 : 2} of={2} />}
      stage={
        <View style={styles.stage}>
          <Text variant="hero" tone={isTaken ? 'onAccent' : 'text'} centred>
            {headline}
          </Text>
          <View aria-hidden style={styles.fill}>
            <Svg viewBox="0 0 300 300" width="100%" height="100%" style={StyleSheet.absoluteFill}>
              <Picture state={state} inks={inks} />
            </Svg>
          </View>
        </View>
      }
      controls={controls}
    >
      {isTaken && <StatusBar style="dark" />}
      <Prompt {...prompt} />
      {children}
    </CameraShell>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, gap: SPACE.tight, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gap },
});
