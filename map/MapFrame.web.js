import { useLayoutEffect, useRef } from 'react';

const STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

export default function MapFrame({ html, label, bridge }) {
  const frame = useRef(null);

  useLayoutEffect(() => {
    const page = () => frame.current?.contentWindow;
    const receive = ({ source, data }) => source && source === page() && bridge.receive(data);
    const detach = bridge.attach((text) => page()?.postMessage(text, '*'));
    window.addEventListener('message', receive);
    return () => {
      window.removeEventListener('message', receive);
      detach();
    };
  }, [bridge]);

  // The service worker would not serve a sandboxed frame's address, so it gets the page as text.
  return <iframe ref={frame} title={label} sandbox="allow-scripts" srcDoc={html} style={STYLE} />;
}
