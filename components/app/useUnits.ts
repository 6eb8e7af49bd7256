import { unitsForRegion } from '@/lib/format/distance';
import { useAppSelector } from '@/store/hooks';
import type { Units } from '@/types/settings';
import { useServices } from './services';

export function useUnits(): Units {
  const { device } = useServices();
  return useAppSelector((state) => state.settings.units) ?? unitsForRegion(device.regionCode);
}
