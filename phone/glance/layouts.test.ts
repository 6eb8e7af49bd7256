/** Runs each layout as the extension does: as a string, among the globals of expo-widgets' bundle. */
import 'expo-widgets/bundle';
import { expo } from '@/app.json';
import { playedCard } from '@/dev/testing/scorecards';
import { glanceOf } from '@/lib/glance/glanceOf';
import { readFileSync } from 'node:fs';
import { GreenWidget } from './GreenWidget';
import { RoundActivity } from './RoundActivity';

// The bundle's own Metro config makes the same replacements.
jest.mock('expo', () => jest.requireActual('expo-widgets/bundle/expo-stub'));
jest.mock('expo-modules-core', () => ({}));
jest.mock('react', () => jest.requireActual('expo-widgets/bundle/react-stub'));
jest.mock('react/jsx-runtime', () => jest.requireActual('expo-widgets/bundle/jsx-runtime-stub'));
jest.mock('react-native', () => jest.requireActual('expo-widgets/bundle/react-native-stub'));
jest.mock('react-native/Libraries/Components/TextInput/TextInputState', () => ({}));
jest.mock('react-native-worklets', () => ({}));

const [, { widgets }] = expo.plugins.find(([name]) => name === 'expo-widgets');
const FAMILIES = widgets[0].ios.supportedFamilies;
const renderer = readFileSync(
  require.resolve('expo-widgets/ios/Widgets/DynamicView.swift'),
  'utf8',
);

const { widget, activity } = glanceOf(11.5, playedCard([[3, 0]]));

function run(layout, content, environment = {}) {
  globalThis.__expoWidgetLayout = new Function(`return (${layout})`)();
  return globalThis.__expoWidgetRender(JSON.parse(JSON.stringify(content)), environment);
}

function viewsIn(node) {
  return node ? [node, ...[node.props.children].flat().flatMap(viewsIn)] : [];
}

const wordsIn = (node) => viewsIn(node).flatMap(({ props }) => props.text ?? []);
const undrawnIn = (node) =>
  viewsIn(node).filter(({ type }) => !renderer.includes(`case "${type}"`));

test('the build turns both layouts into strings', () => {
  expect([typeof GreenWidget, typeof RoundActivity]).toEqual(['string', 'string']);
});

describe.each(FAMILIES)('the %s widget', (widgetFamily) => {
  const draw = (content) => run(GreenWidget, content, { widgetFamily, widgetContentMargins: {} });

  test('shows the green speed', () => {
    expect(wordsIn(draw(widget)).join()).toContain('11.5 ft');
  });

  test('uses only views that the extension draws', () => {
    expect(undrawnIn(draw(widget))).toEqual([]);
  });

  test('leaves no gaps in its words when it has no content', () => {
    expect(wordsIn(draw({})).join()).not.toContain('undefined');
  });

  test.each([
    ['with content', widget],
    ['with none', {}],
  ])('starts a read on a tap, %s', (_, content) => {
    const tap = { $type: 'widgetURL', url: 'borrowline://read' };
    expect(draw(content).props.modifiers).toContainEqual(tap);
  });
});

test.each(['systemSmall', 'systemMedium', 'accessoryRectangular'])(
  'the %s widget shows the round',
  (widgetFamily) => {
    const words = wordsIn(run(GreenWidget, widget, { widgetFamily }));
    expect(words.join()).toMatch(/Hole 2.*\+0\.60/);
  },
);

describe.each([
  ['banner', ['Heath Links', 'HOLE', '2', 'PUTTS', '1', 'STROKES GAINED', '+0.60']],
  ['bannerSmall', ['2', '+0.60']],
  ['compactLeading', ['2']],
  ['compactTrailing', ['+0.60']],
  ['minimal', ['2']],
  ['expandedLeading', ['HOLE', '2']],
  ['expandedTrailing', ['PUTTS', '1']],
  ['expandedBottom', ['Heath Links', '+0.60 vs tour']],
])('the activity’s %s', (part, words) => {
  test('shows the round', () => {
    expect(wordsIn(run(RoundActivity, activity)[part])).toEqual(words);
  });

  test('uses only views that the extension draws', () => {
    expect(undrawnIn(run(RoundActivity, activity)[part])).toEqual([]);
  });

  test('holds its place when it has no content', () => {
    expect(wordsIn(run(RoundActivity, {})[part]).at(-1)).toMatch(/^(–|Borrowline)$/);
  });
});
