import { kindOf } from './Coverage';

/** An even choice would leave each screen at once, and seldom play a hole out. */
const LIKINGS = [
  { labels: /^(Delete everything|Log only)/, weight: 0.3 },
  { labels: /^(Home|Stats|Settings|Close|Cancel)$/, weight: 0.6 },
  { labels: /^(Start|Resume|New read|Roll|Edit putt|Save|Use this|Undo|Finish)/, weight: 3 },
  { labels: /^(Made|Missed \w+)$/, weight: 5 },
  { labels: /^# (metres|feet)$/, weight: 20 },
];

/** How much likelier a control is while it has never been pressed. */
const NOVELTY = 8;

export function pickControl({ view: { route, controls }, coverage }, dice) {
  return dice.pick(controls, ({ label }) => {
    const kind = kindOf(label);
    const liking = LIKINGS.find(({ labels }) => labels.test(kind))?.weight ?? 1;
    const novelty = coverage.pressCount(route, label) === 0 ? NOVELTY : 1;
    const alikeCount = controls.filter((other) => kindOf(other.label) === kind).length;
    return (liking * novelty) / alikeCount;
  });
}
