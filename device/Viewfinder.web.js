import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { LIMITS } from '../functions/engine/limits.js';
import { AppError } from '../utils/AppError';
import { watchBarcodes } from './barcodes.web';
import { photoOf } from './photos.web';
import { AUDIO_BITS_PER_SECOND, VIDEO_BITS_PER_SECOND } from './recordingQuality';
import { closeStream, openStream, recordStream } from './streams.web';

const HD = { width: { ideal: 1280, max: 1280 }, height: { ideal: 720, max: 1280 } };
const SIZES = { photo: { width: 1920, height: 1440 }, video: HD, barcode: HD };
const FACING_MODES = { back: 'environment', front: 'user' };
const FILLING = { position: 'absolute', width: '100%', height: '100%' };

const trackOf = (video) => video.srcObject?.getVideoTracks()[0];
const hasTorch = (video) => Boolean(trackOf(video)?.getCapabilities?.().torch);

// On the web expo-camera cannot record, and takes its photos at 640 × 480.
export default function Viewfinder({ mode, facing, torch, onReady, onError, onScan, ref }) {
  const video = useRef(null);
  const fail = useEffectEvent((error) => onError(error));
  const report = useEffectEvent((code) => onScan(code));

  useEffect(() => {
    let isWanted = true;
    const opening = openStream({
      video: { ...SIZES[mode], facingMode: FACING_MODES[facing] },
      audio: mode === 'video',
    }).then(
      (stream) => {
        if (isWanted) video.current.srcObject = stream;
        stream.getVideoTracks()[0].onended = () => fail(new AppError('camera_failed'));
        return stream;
      },
      (error) => fail(error),
    );
    return () => {
      isWanted = false;
      opening.then((stream) => stream && closeStream(stream));
    };
  }, [mode, facing]);

  useEffect(() => {
    if (hasTorch(video.current))
      trackOf(video.current)
        .applyConstraints({ advanced: [{ torch }] })
        .catch((error) => fail(error));
  }, [torch]);

  useEffect(() => {
    if (mode === 'barcode')
      return watchBarcodes(
        video.current,
        (code) => report(code),
        (error) => fail(error),
      );
  }, [mode]);

  useImperativeHandle(ref, () => ({
    takePhoto: () => photoOf(video.current),

    record: (control) =>
      recordStream(video.current.srcObject, {
        formats: ['video/webm;codecs=vp8,opus', 'video/mp4'],
        audioBitsPerSecond: AUDIO_BITS_PER_SECOND,
        videoBitsPerSecond: VIDEO_BITS_PER_SECOND,
        seconds: LIMITS.videoSeconds,
        ...control,
      }),
  }));

  return (
    <video
      ref={video}
      aria-hidden
      autoPlay
      muted
      playsInline
      onLoadedData={({ target }) => onReady({ hasTorch: hasTorch(target) })}
      style={{ ...FILLING, objectFit: mode === 'barcode' ? 'cover' : 'contain' }}
    />
  );
}
