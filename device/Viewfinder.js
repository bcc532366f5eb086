import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { LIMITS } from '../functions/engine/limits.js';
import { AppError } from '../utils/AppError';
import { shrinkPhoto } from './photos';
import { VIDEO_BITS_PER_SECOND } from './recordingQuality';
import { tempFiles } from './tempFiles';

const SCANNER = {
  barcodeTypes: [
    ...['qr', 'aztec', 'datamatrix', 'pdf417', 'ean13', 'ean8', 'upc_a', 'upc_e'],
    ...['code39', 'code93', 'code128', 'codabar', 'itf14'],
  ],
};

// Unasked, Android decodes the sensor's full size, which a cheap phone has no memory for.
const PICTURE_SIZE = Platform.select({ android: '2048x1536' });

// A camera may ignore the bitrate, and runs a little past the size at which it is told to stop.
const LARGEST_VIDEO_BYTES = 0.95 * LIMITS.fileBytes;

/**
 * The camera's live picture, filling its parent. `mode` is 'photo', 'video' or 'barcode'. After
 * `onReady({ hasTorch })` its ref has `takePhoto` and `record`, which works as recordAudio does.
 */
export default function Viewfinder({ mode, facing, torch, onReady, onError, onScan, ref }) {
  const camera = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await camera.current.takePictureAsync();
      return shrinkPhoto(uri).finally(() => tempFiles.remove(uri));
    },

    async record({ signal, onStart }) {
      signal.addEventListener('abort', () => camera.current?.stopRecording());
      onStart();
      const { uri } = await camera.current.recordAsync({
        maxDuration: LIMITS.videoSeconds,
        maxFileSize: LARGEST_VIDEO_BYTES,
        // iOS keeps to the bitrate only if it is given a codec, and browsers all play this one.
        codec: 'avc1',
      });
      return { uri, mime: uri.endsWith('.mov') ? 'video/quicktime' : 'video/mp4' };
    },
  }));

  return (
    <CameraView
      ref={camera}
      mode={mode === 'video' ? 'video' : 'picture'}
      facing={facing}
      enableTorch={torch}
      pictureSize={PICTURE_SIZE}
      videoQuality="720p"
      videoBitrate={VIDEO_BITS_PER_SECOND}
      barcodeScannerSettings={onScan && SCANNER}
      // On Android `data` is only a summary of a code that holds a contact, a link or the like.
      onBarcodeScanned={onScan && (({ raw, data }) => onScan(raw ?? data))}
      onCameraReady={() => onReady({ hasTorch: facing === 'back' })}
      onMountError={(cause) => onError(new AppError('camera_failed', {}, { cause }))}
      style={StyleSheet.absoluteFill}
    />
  );
}
