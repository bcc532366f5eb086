export const POINT_FIELDS = ['id', 'lat', 'lon', 'label', 'member_id', 'synced_at'];

/** What the dashboard's map keeps of a submission. */
export const responsePoint = ({ id, lat, lon, label, member_id, synced_at }) => ({
  ...{ id, lat, lon, label, member_id },
  time: Math.floor(synced_at.toMillis()),
});
