import { clock } from '../device/clock';
import { config } from '../device/config';
import { mapboxApi } from './mapboxApi';

/** Null unless the operator has set a token. */
export const mapbox = config.mapboxToken
  ? mapboxApi({ url: config.mapboxUrl, token: config.mapboxToken, clock })
  : null;
