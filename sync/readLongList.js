// A phone's bundle holds all of its code, and has no room for the second SDK that the web uses.
export { readDocs as readLongList } from './database';
