import { SIMULATOR_MENUS } from './simulatorMenus';

test('no menu can undo what another has set', () => {
  const parts = Object.values(SIMULATOR_MENUS).flatMap((menu) =>
    Object.keys(Object.assign({}, ...Object.values(menu))),
  );
  expect(parts).toEqual([...new Set(parts)]);
});
