import type { Vector3 } from '@/types/geometry';

/** A repeatable stream of random numbers: a counter, put through MurmurHash3's final mix. */
export class Random {
  private counter: number;

  constructor(seed: number) {
    this.counter = Math.imul(seed, 0x2545f491);
  }

  /** Evenly spread over (0, 1). */
  uniform(): number {
    this.counter = (this.counter + 0x9e3779b9) | 0;
    let bits = Math.imul(this.counter ^ (this.counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return (((bits ^ (bits >>> 16)) >>> 0) + 0.5) / 0x100000000;
  }

  normal(deviation: number): number {
    return (
      deviation * Math.sqrt(-2 * Math.log(this.uniform())) * Math.cos(2 * Math.PI * this.uniform())
    );
  }

  normalVector(deviation: number): Vector3 {
    return [this.normal(deviation), this.normal(deviation), this.normal(deviation)];
  }
}
