import FullScreenCapture from '../../components/media/FullScreenCapture';
import Picture from '../../components/media/Picture';
import StoredFile from '../../components/media/StoredFile';
import PhotoCamera from './PhotoCamera';

const Value = ({ value }) => <StoredFile media={value} type="image" Viewer={Picture} />;

const Answer = (props) => (
  <FullScreenCapture mode="photo" icon="camera" Screen={PhotoCamera} Value={Value} {...props} />
);

export default { icon: 'camera-outline', Answer, Value };
