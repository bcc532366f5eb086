import FullScreenCapture from '../../components/media/FullScreenCapture';
import Picture from '../../components/media/Picture';
import StoredFile from '../../components/media/StoredFile';
import SignatureScreen from './SignatureScreen';

const Value = ({ value }) => <StoredFile media={value} type="signature" Viewer={Picture} />;

const Answer = (props) => (
  <FullScreenCapture
    mode="signature"
    icon="pencil"
    Screen={SignatureScreen}
    Value={Value}
    {...props}
  />
);

export default { icon: 'pencil-outline', Answer, Value };
