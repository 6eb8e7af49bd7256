import { useEffect, useEffectEvent, type ComponentType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CameraService, CameraViewProps, FrameReport } from '@/types/camera';
import { DEFAULT_SETUP } from '../setup';
import type { LiveSimulator } from './LiveSimulator';

/** Shows what the camera sees. A browser has one, and Jest has none. */
export type Viewfinder = ComponentType<{ simulator: LiveSimulator }>;

export function simulatedCamera(simulator: LiveSimulator, Viewfinder?: Viewfinder): CameraService {
  function CameraView<State, Findings>({
    job,
    onReport,
    onError,
    frameSize = DEFAULT_SETUP.frameSize,
  }: CameraViewProps<State, Findings>): ReactNode {
    const report = useEffectEvent((frameReport: FrameReport<Findings>) => onReport?.(frameReport));
    const fail = useEffectEvent(() => onError(new Error('The simulated camera has failed.')));

    useEffect(() => {
      simulator.simulation.change({ frameSize });
    }, [frameSize]);

    useEffect(() => {
      let started: { state: State; width: number } | null = null;
      const stop = simulator.onFrame((frame) => {
        if (simulator.setup.camera === 'failing') {
          stop();
          fail();
        } else if (job) {
          const { width, height, timeS, intrinsics } = frame;
          const info = { width, height, timeS, intrinsics };
          if (started?.width !== width) started = { state: job.start(info), width };
          report({ frame: info, findings: job.step(started.state, frame) });
        }
      });
      return stop;
    }, [job]);

    return (
      <View testID="camera-view" style={StyleSheet.absoluteFill}>
        {Viewfinder && <Viewfinder simulator={simulator} />}
      </View>
    );
  }

  return {
    async requestAccess() {
      const { camera } = simulator.setup;
      return camera === 'denied' || camera === 'absent' ? camera : 'granted';
    },
    View: CameraView,
  };
}
