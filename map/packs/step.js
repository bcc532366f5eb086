import { clock } from '../../device/clock';
import { mapbox } from '../mapbox';
import { packDownloads } from './downloads';

export const mapStep = {
  name: 'map',
  appliesTo: ({ region }) => Boolean(region?.file || region?.area?.mapbox),
  ...packDownloads({ mapbox, clock }),
};
