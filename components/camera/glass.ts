import { RADIUS, themedStyles, TOUCH_TARGET } from '@/components/ui/theme';

/** The ground of a round control that floats over the camera. */
export const useGlassStyles = themedStyles((palette) => ({
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.glass,
  },
}));
