import codePoints from '../../../assets/fonts/icon-code-points.json';
import { findUsedIcons } from '../findUsedIcons';

test('the icon font has every icon that the app names; if not, run `npm run build:icons`', () => {
  expect(codePoints).toMatchObject(findUsedIcons());
});
