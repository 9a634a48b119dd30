import { describeCoordinates } from '../../domain/locationDescriptions';
import { createFakeLocation } from '../fakes/location';
import { createFakeMaps } from '../fakes/maps';
import { createFakeNetwork } from '../fakes/network';
import { FakeTiles } from './FakeTiles';
import { showSystemDialog } from './showSystemDialog';

const BACKDROPS = {
  satellite: (props) => <FakeTiles mapType="satellite" {...props} />,
  standard: (props) => <FakeTiles mapType="standard" {...props} />,
};

function openMapsApp(position) {
  return showSystemDialog({
    title: 'The phone opens its maps app here',
    lines: [describeCoordinates(position)],
  });
}

/**
 * Reads the query parameters `location=denied|disabled|approximate|timeout|failed`,
 * `network=offline` and `tiles=slow|refused|cached|noKey`.
 */
export function createPreviewMapServices(options) {
  return {
    location: createFakeLocation({ mode: options.location }),
    maps: createFakeMaps({ tileMode: options.tiles, backdrops: BACKDROPS, openMapsApp }),
    network: createFakeNetwork({ isOffline: options.network === 'offline' }),
  };
}
