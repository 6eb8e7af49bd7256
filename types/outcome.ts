/** A value, or the reason why there is none. For failures that the golfer is told about. */
export type Outcome<Value, Problem> = { ok: true; value: Value } | { ok: false; problem: Problem };
