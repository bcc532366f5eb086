import { useState } from 'react';
import { useCapture } from '../../stores/media/useCapture';
import CaptureField from './CaptureField';

/** An Answer view that captures on a screen of its own, `<Screen title busy onCapture onClose>`. */
export default function FullScreenCapture({ Screen, ...props }) {
  const capture = useCapture(props);
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <CaptureField capture={capture} onStart={() => setOpen(true)} {...props} />
      {isOpen && (
        <Screen
          title={props.label}
          busy={capture.busy}
          onCapture={(capturing) => capture.keep(capturing).then(() => setOpen(false))}
          // A camera that is closed too soon never hands over its file.
          onClose={() => capture.busy || setOpen(false)}
        />
      )}
    </>
  );
}
