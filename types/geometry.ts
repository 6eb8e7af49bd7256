export type Vector3 = [x: number, y: number, z: number];

/** A rotation as a unit quaternion. */
export type Rotation = [x: number, y: number, z: number, w: number];

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}
