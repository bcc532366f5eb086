/** Of `uploads` or `media`. A document without `expires_at` is kept for good. */
export const expiredIn = (collection, now, limit) => ({
  collection,
  where: [['expires_at', '<', now]],
  limit,
});
