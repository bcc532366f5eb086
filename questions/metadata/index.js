import TextValue from '../../components/answers/TextValue';

const recorded = (icon) => ({ icon, Value: TextValue });

/** What the app records by itself, by type name. */
export default {
  start: recorded('play-outline'),
  end: recorded('stop-outline'),
  today: recorded('today-outline'),
  deviceid: recorded('phone-portrait-outline'),
  username: recorded('person-outline'),
  'start-geopoint': recorded('locate-outline'),
};
