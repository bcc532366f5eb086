export const tempFiles = {
  async create(parts, mime) {
    const blobs = [];
    for await (const part of parts) blobs.push(new Blob([part]));
    return URL.createObjectURL(new Blob(blobs, { type: mime }));
  },

  remove: (uri) => URL.revokeObjectURL(uri),
};
