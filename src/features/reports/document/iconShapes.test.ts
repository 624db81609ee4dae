import {
  KIND_APPEARANCES,
  RATING_APPEARANCES,
  SEVERITY_APPEARANCES,
  STATUS_APPEARANCES,
} from '@/theme/appearances';

import { ICON_SHAPES } from './iconShapes';

test('each kind, status, severity and rating has a printable icon', () => {
  const icons = [KIND_APPEARANCES, STATUS_APPEARANCES, SEVERITY_APPEARANCES, RATING_APPEARANCES]
    .flatMap(Object.values)
    .map(({ icon }) => icon);

  expect(icons.filter((icon) => !ICON_SHAPES[icon])).toEqual([]);
});
