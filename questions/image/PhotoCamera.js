import { useRef } from 'react';
import CameraScreen from '../../components/media/CameraScreen';
import { useTranslator } from '../../stores/settings';

export default function PhotoCamera({ busy, onCapture, ...screen }) {
  const { t } = useTranslator();
  const camera = useRef(null);
  const onPress = () => onCapture(camera.current.takePhoto());
  return (
    <CameraScreen
      ref={camera}
      mode="photo"
      locked={busy}
      shutter={{ label: t('capture.shutter'), icon: 'camera', busy, onPress }}
      {...screen}
    />
  );
}
