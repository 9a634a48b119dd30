import { IconButton } from '../ui/IconButton';

export function HeaderButton(props) {
  return <IconButton color="onHeader" {...props} />;
}
