import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '@/components/app/services';
import { CameraShell } from '@/components/camera/CameraShell';
import { Prompt } from '@/components/camera/Prompt';
import { CaptureProblem } from '@/components/capture/CaptureProblem';
import { MOTION_PROBLEMS } from '@/components/capture/motionProblems';
import { Button } from '@/components/ui/Button';
import { LozengeRule } from '@/components/ui/ornaments';
import { GROW, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { LiveSlope } from './LiveSlope';
import { PlumbLine } from './PlumbLine';
import { usePlumb } from './usePlumb';

const CAUSES = { denied: 'Camera access is off', absent: 'This phone has no back camera' };

interface Props {
  access: keyof typeof CAUSES;
  onLevelRead: () => void;
  onClose: () => void;
}

/** What a read opens in without the camera. It stores nothing, and spends no free read. */
export function PlumbOnlyScreen({ access, onLevelRead, onClose }: Props): ReactNode {
  const { device } = useServices();
  const { leanDeg, plumb, problem, retry } = usePlumb();

  if (problem) {
    return <CaptureProblem problem={MOTION_PROBLEMS[problem]} onRetry={retry} onClose={onClose} />;
  }
  return (
    <CameraShell
      onClose={onClose}
      status={<LiveSlope plumb={plumb} />}
      stage={<PlumbLine leanDeg={leanDeg} hasBob />}
      controls={<Button label="Use a level read" onPress={onLevelRead} />}
    >
      <Prompt
        step="plumb"
        title="Plumb only"
        detail="Line the phone’s top edge up with the green. The arrow points to the low side."
      />
      <LozengeRule />
      <Text variant="hint" tone="secondary" centred>
        {CAUSES[access]}. A level read still gives the whole line, with the phone laid on the grass.
      </Text>
      <Row>
        {access === 'denied' && (
          <Button
            kind="outlined"
            label="Open Settings"
            onPress={device.openSettings}
            style={GROW}
          />
        )}
        {!plumb.isCalibrated && (
          <Button
            kind="outlined"
            label="Calibrate"
            onPress={() => router.navigate('/calibrate')}
            style={GROW}
          />
        )}
      </Row>
    </CameraShell>
  );
}
