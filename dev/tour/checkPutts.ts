/** What a move may do to the logged putts, judged only from the words that the golfer saw. */

const ASKS_FOR_OUTCOME = /^Putt \d+ from |Where did it finish\?/m;
const ASKS_FOR_LEAVE = /How far from the cup\?/;
const DISTANCE_KEY = /^[\d.]+ \w+$/;
const A_MISS = expect.stringMatching(/^(short|long|left|right)$/);

/** A read putt also corrects the leave of the one before it, so leaves are not compared. */
function withOneMore(putts, newOutcome) {
  const kept = putts.map(({ id, startDistM, outcome }) => ({ id, startDistM, outcome }));
  return [...kept, { outcome: newOutcome }];
}

function roundIdIn({ view, state }) {
  if (view.path.startsWith('/recap/')) return view.path.replace('/recap/', '');
  return state.rounds.find(({ status }) => status === 'active')?.id;
}

function hasGivenLeave(label, before, after) {
  if (!ASKS_FOR_LEAVE.test(before.view.text)) return false;
  const wasTyped = label === 'Use this distance' || label === 'Return key';
  return wasTyped ? after.view.sheets.length === 0 : DISTANCE_KEY.test(label);
}

function hasReadLeave(before, after) {
  const isLeaveAwaited = before.state.rounds.some(({ draft }) => draft?.miss);
  return isLeaveAwaited && after.state.reads.length > before.state.reads.length;
}

/** `label` is the control that was pressed, if any. `before` and `after` hold a view and a state. */
export function checkPutts(label, before, after) {
  const [was, now] = [before.state.putts, after.state.putts];
  const roundId = roundIdIn(before);
  const [, hole, seq] = (
    label.match(/^Clear hole (\d+)/) ??
    before.view.text.match(/^Hole (\d+), putt (\d+)/) ??
    []
  ).map(Number);
  const isInOtherRound = (putt) => putt.roundId !== roundId;
  const isOnOtherHole = (putt) => isInOtherRound(putt) || putt.hole !== hole;
  const idsOf = (putts) => putts.map(({ id }) => id);

  if (label === 'Delete everything') {
    expect(now).toEqual([]);
  } else if (label === 'Delete round and putts') {
    expect(now).toEqual(was.filter(isInOtherRound));
  } else if (label.startsWith('Clear hole')) {
    expect(now).toEqual(was.filter(isOnOtherHole));
  } else if (label === 'Delete putt') {
    const kept = was.filter((putt) => isOnOtherHole(putt) || putt.seq !== seq);
    expect(idsOf(now)).toEqual(idsOf(kept));
  } else if (label === 'Save putt') {
    const warns = before.view.text.includes('The putts after this one will be removed');
    const kept = was.filter((putt) => !warns || isOnOtherHole(putt) || putt.seq <= seq);
    expect(idsOf(now)).toEqual(expect.arrayContaining(idsOf(kept)));
  } else if (label === 'Undo') {
    expect(now.filter(isInOtherRound)).toEqual(was.filter(isInOtherRound));
    expect(now.length).toBeGreaterThanOrEqual(was.length - 1);
  } else if (/^(Made|Given)$/.test(label) && ASKS_FOR_OUTCOME.test(before.view.text)) {
    expect(now).toMatchObject(withOneMore(was, label.toLowerCase()));
  } else if (hasGivenLeave(label, before, after) || hasReadLeave(before, after)) {
    expect(now).toMatchObject(withOneMore(was, A_MISS));
  } else {
    expect(now).toEqual(was);
  }
}
