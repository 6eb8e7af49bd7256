import { sum } from 'simple-statistics';
import { Random } from '../simulator/random';

export class Dice extends Random {
  chance(share) {
    return this.uniform() < share;
  }

  pick(choices, weightOf = (_choice) => 1) {
    const weights = choices.map(weightOf);
    let left = this.uniform() * sum(weights);
    return choices.find((_, index) => (left -= weights[index]) < 0);
  }
}
