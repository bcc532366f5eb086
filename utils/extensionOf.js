// Any other type gives a file its own second half as an ending.
const EXTENSIONS = { 'audio/mp4': 'm4a', 'audio/mpeg': 'mp3', 'video/quicktime': 'mov' };

export const extensionOf = (mime) => EXTENSIONS[mime] ?? mime.split('/')[1];
