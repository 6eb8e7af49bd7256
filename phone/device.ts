import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, BackHandler, Linking, Platform } from 'react-native';
import type { Device, HapticCue } from '@/types/services';

const HAPTICS: Record<HapticCue, () => Promise<void>> = {
  tick: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  failure: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const device: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  regionCode: getLocales()[0].regionCode,

  // The mark is in the cache, because neither system backs that up.
  async isFirstLaunch() {
    const mark = new File(Paths.cache, 'has-launched');
    if (mark.exists) return false;
    mark.create();
    return true;
  },

  // iOS is "inactive" under its own permission prompts, which must not count as leaving.
  isForeground: () => AppState.currentState !== 'background',

  onForegroundChange(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },

  onBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  keepAwake() {
    const tag = randomUUID();
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },

  playHaptic: (cue) => void HAPTICS[cue](),
  openSettings: () => void Linking.openSettings(),
};
