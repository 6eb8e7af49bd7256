import type { MotionService } from '@/types/motion';
import type { LiveSimulator } from './LiveSimulator';

export function simulatedMotion(simulator: LiveSimulator): MotionService {
  return {
    async requestAccess() {
      const { motion } = simulator.setup;
      return motion === 'denied' || motion === 'absent' ? motion : 'granted';
    },
    subscribe: simulator.onEvent,
  };
}
