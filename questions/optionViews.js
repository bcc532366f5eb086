import ChoiceFields from '../components/builder/ChoiceFields';
import RangeFields from '../components/builder/RangeFields';
import RepeatOptions from '../components/builder/RepeatOptions';
import CalculateOptions from './calculate/CalculateOptions';
import DropdownOptions from './dropdown/DropdownOptions';
import GeopointOptions from './geopoint/GeopointOptions';
import ImageChoiceOptions from './image_choice/ImageChoiceOptions';
import MapAreaOptions from './map_area/MapAreaOptions';
import MultiOptions from './multi/MultiOptions';
import ScaleOptions from './scale/ScaleOptions';
import TableOptions from './table/TableOptions';
import TextOptions from './text/TextOptions';

/**
 * The builder's set-up view for each kind that has options of its own. They are apart from the
 * registry so that the field screens never load them.
 */
export const OPTION_VIEWS = {
  repeat: RepeatOptions,
  text: TextOptions,
  integer: RangeFields,
  decimal: RangeFields,
  dropdown: DropdownOptions,
  multi: MultiOptions,
  image_choice: ImageChoiceOptions,
  rank: ChoiceFields,
  scale: ScaleOptions,
  date: RangeFields,
  time: RangeFields,
  datetime: RangeFields,
  phone: RangeFields,
  email: RangeFields,
  barcode: RangeFields,
  monitoring: RangeFields,
  table: TableOptions,
  geopoint: GeopointOptions,
  map_area: MapAreaOptions,
  calculate: CalculateOptions,
};
