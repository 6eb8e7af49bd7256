/** What a golfer can see and touch: the screen in front, or only the sheet that is open over it. */
import { fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { isStep } from '../simulator/golfer/steps';

const LAYOUT = { x: 0, y: 0, width: 390, height: 600 };

const laidOut = new WeakSet();

function isNative(element) {
  return typeof element.type === 'string';
}

/** Jest lays nothing out, and maps and charts wait for their size. */
export function layOutNewViews() {
  const unmeasured = screen.UNSAFE_root.findAll(
    (element) => isNative(element) && element.props.onLayout && !laidOut.has(element),
  );
  for (const view of unmeasured) {
    laidOut.add(view);
    fireEvent(view, 'layout', { nativeEvent: { layout: LAYOUT }, persist() {} });
  }
}

/** The router keeps covered screens mounted, and marks them hidden. */
function shownWithin(element) {
  if (typeof element === 'string') return [];
  if (!isNative(element)) return element.children.flatMap(shownWithin);
  const { props } = element;
  if (props['aria-hidden'] || props.accessibilityElementsHidden) return [];
  return [element, ...element.children.flatMap(shownWithin)];
}

function textOf(element) {
  return typeof element === 'string' ? element : element.children.map(textOf).join('');
}

function labelled(element) {
  const { props } = element;
  return { element, label: props['aria-label'] ?? props.accessibilityLabel ?? textOf(element) };
}

function takesTouches(element) {
  if (!element) return true;
  const isBlocked =
    isNative(element) && StyleSheet.flatten(element.props.style)?.pointerEvents === 'none';
  return !isBlocked && takesTouches(element.parent);
}

function isEnabledControl(element) {
  return element.props.role && element.props.onStartShouldSetResponder?.() && takesTouches(element);
}

function openSheets() {
  return screen.UNSAFE_root.findAll(({ type }) => type === 'Modal');
}

/** The control if it would still take a tap, as it does while a new screen starts to slide over it. */
export function findAgain({ element }) {
  const front = openSheets().at(-1) ?? screen.UNSAFE_root;
  return front
    .findAll((other) => other === element && isEnabledControl(element))
    .map(labelled)
    .at(0);
}

export function look() {
  const onScreen = shownWithin(screen.UNSAFE_root);
  const sheets = openSheets();
  const shown = sheets.length > 0 ? shownWithin(sheets.at(-1)) : onScreen;
  return {
    path: screen.getPathname(),
    route: `/${screen.getSegments().join('/')}`,
    sheets,
    text: shown
      .filter(({ type }) => type === 'Text')
      .map(textOf)
      .join('\n'),
    controls: shown.filter(isEnabledControl).map(labelled),
    fields: shown.filter(({ type }) => type === 'TextInput').map(labelled),
    prompt: onScreen.map(({ props }) => props.testID?.replace('step-', '')).find(isStep),
    hasHeader: onScreen.some(
      ({ type, props }) => type === 'RNSScreenStackHeaderConfig' && !props.hidden,
    ),
    warnsOfUnsavedData: onScreen.some(({ children }) => children.includes('Not saved yet')),
  };
}
