import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** A row that opens another screen. */
export function LinkRow({ icon, ...rowProps }) {
  return (
    <ListRow
      leading={icon && <IconTile icon={icon} />}
      trailing={<Icon name="chevron-right" />}
      {...rowProps}
    />
  );
}
