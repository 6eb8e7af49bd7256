import type { Size } from '@/types/geometry';

/** 4:3 sees the most turf either side of the line, and the tracker has no use for more pixels. */
export const WALK_FRAME_SIZE: Size = { width: 640, height: 480 };
