import { readCapture, writeCapture } from './hardware';

const bitmapOf = ({ width, height }) => ({
  width,
  height,
  saveAsync: async (options) => ({ uri: writeCapture('.jpg', { width, height, ...options }) }),
  release() {},
});

export const manipulatorModule = {
  manipulate: (uri) => ({
    size: readCapture(uri),
    resize(size) {
      return Object.assign(this, { size });
    },
    async renderAsync() {
      return bitmapOf(this.size);
    },
    release() {},
  }),
};
