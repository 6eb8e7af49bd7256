import { readdirSync } from 'node:fs';

const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file.replaceAll('\\', '/').replace(/(\/index)?\.tsx$/, '')}`);

/** Controls that differ only in a figure or a detail, like the eighteen holes, count as one. */
export function kindOf(label) {
  return label.split(/[,.] /)[0].replace(/[\d.]+/g, '#');
}

function addOne(counts, key) {
  counts.set(key, (counts.get(key) ?? 0) + 1);
}

function listed(counts) {
  return [...counts].map(([key, count]) => `${key} ${count}`).join(', ');
}

/** Where a tour has been, and what it has pressed and made. */
export class Coverage {
  /** For each route reached, how often each kind of control that it has shown was pressed. */
  presses = new Map();
  moves = new Map();
  /** What each record that has been in the store is, by its id. */
  records = new Map();

  pressCount(route, label) {
    return this.presses.get(route).get(kindOf(label)) ?? 0;
  }

  countPress(route, label) {
    addOne(this.presses.get(route), kindOf(label));
  }

  countMove(name) {
    addOne(this.moves, name);
  }

  countSeen({ route, controls }, { putts, rounds, reads, speeds }) {
    if (!this.presses.has(route)) this.presses.set(route, new Map());
    for (const { label } of controls) {
      this.presses.get(route).set(kindOf(label), this.pressCount(route, label));
    }
    putts.forEach(({ id }) => this.records.set(id, 'putts'));
    rounds.forEach(({ id }) => this.records.set(id, 'rounds'));
    reads.forEach(({ id, method }) => this.records.set(id, `${method} reads`));
    speeds.forEach(({ id, method }) => this.records.set(id, `${method} speeds`));
  }

  report() {
    const routes = ROUTES.map((route) => {
      const counts = this.presses.get(route);
      if (!counts) return `${route}: not reached`;
      const missed = [...counts.keys()].filter((kind) => counts.get(kind) === 0);
      const pressed = `${counts.size - missed.length} of ${counts.size} controls pressed`;
      return `${route}: ${pressed}${missed.length > 0 ? `, but not ${missed.join(' | ')}` : ''}`;
    });
    const made = new Map();
    this.records.forEach((kind) => addOne(made, kind));
    return [...routes, `Moves: ${listed(this.moves)}`, `Made: ${listed(made)}`].join('\n');
  }
}
