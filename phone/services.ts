import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { Services } from '@/types/services';
import { billing } from './billing';
import { camera } from './camera';
import { crashReporter } from './crashReporter';
import { device } from './device';
import { glance } from './glance/service';
import { motion } from './motion';
import { Pager } from './Pager';
import { sharing } from './sharing';

export const phoneServices: Services = {
  now: () => new Date(),
  newId: randomUUID,
  storage: AsyncStorage,
  device,
  billing,
  crashReporter,
  Pager,
  sharing,
  motion,
  camera,
  glance,
};
