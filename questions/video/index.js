import FullScreenCapture from '../../components/media/FullScreenCapture';
import StoredFile from '../../components/media/StoredFile';
import VideoCamera from './VideoCamera';
import VideoPlayer from './VideoPlayer';

const Value = ({ value }) => <StoredFile media={value} type="video" Viewer={VideoPlayer} />;

const Answer = (props) => (
  <FullScreenCapture mode="video" icon="videocam" Screen={VideoCamera} Value={Value} {...props} />
);

export default { icon: 'videocam-outline', Answer, Value };
