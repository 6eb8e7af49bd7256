/**
 * Weighted linear least squares: finds the unknowns that best satisfy `terms · unknowns = target`
 * over many equations. Equations are summed as they come (the normal equations), so memory depends
 * only on the number of unknowns.
 */
import { LuDecomposition, Matrix } from 'ml-matrix';

export class LeastSquares {
  private readonly products: number[][];
  private readonly moments: number[];

  constructor(private readonly unknownCount: number) {
    this.products = Array.from({ length: unknownCount }, () => Array<number>(unknownCount).fill(0));
    this.moments = Array<number>(unknownCount).fill(0);
  }

  addEquation(terms: ArrayLike<number>, target: number, weight = 1): void {
    const { products, moments, unknownCount } = this;
    for (let row = 0; row < unknownCount; row++) {
      const weighted = weight * terms[row];
      if (weighted === 0) continue;
      const rowProducts = products[row];
      for (let column = 0; column <= row; column++) rowProducts[column] += weighted * terms[column];
      moments[row] += weighted * target;
    }
  }

  /** Pulls one unknown toward `value`, as an equation of this weight would. */
  holdNear(unknown: number, value: number, weight: number): void {
    this.products[unknown][unknown] += weight;
    this.moments[unknown] += weight * value;
  }

  /**
   * Takes in what another fit says about this one's unknowns, which must be its last. Its earlier
   * unknowns are its own: they are eliminated, as if at their best values. That uses the other up.
   */
  absorb({ products, moments, unknownCount }: LeastSquares): void {
    const ownCount = unknownCount - this.unknownCount;
    for (let own = 0; own < ownCount; own++) {
      for (let row = own + 1; row < unknownCount; row++) {
        const share = products[row][own] / products[own][own];
        for (let column = own + 1; column <= row; column++) {
          products[row][column] -= share * products[column][own];
        }
        moments[row] -= share * moments[own];
      }
    }
    for (let row = 0; row < this.unknownCount; row++) {
      for (let column = 0; column <= row; column++) {
        this.products[row][column] += products[ownCount + row][ownCount + column];
      }
      this.moments[row] += moments[ownCount + row];
    }
  }

  /** Null where the equations don't fix every unknown. */
  solve(): number[] | null {
    return this.solveFor(this.moments);
  }

  /** An unknown's standard deviation, where each weight was one over its equation's variance. */
  spreadOf(unknown: number): number {
    const covariances = this.solveFor(this.moments.map((_, row) => (row === unknown ? 1 : 0)));
    return covariances ? Math.sqrt(covariances[unknown]) : Infinity;
  }

  private solveFor(moments: number[]): number[] | null {
    const symmetric = this.products.map((rowProducts, row) =>
      rowProducts.map((product, column) => (column > row ? this.products[column][row] : product)),
    );
    const decomposition = new LuDecomposition(symmetric);
    if (decomposition.isSingular()) return null;
    const unknowns = decomposition.solve(Matrix.columnVector(moments)).to1DArray();
    return unknowns.every(Number.isFinite) ? unknowns : null;
  }
}
