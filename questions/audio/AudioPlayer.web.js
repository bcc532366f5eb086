export default function AudioPlayer({ uri, name }) {
  return <audio src={uri} aria-label={name} controls style={{ width: '100%' }} />;
}
