import { CameraView } from 'expo-camera';
import { useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { createRoot } from 'react-dom/client';

type CameraProps = ComponentPropsWithRef<typeof CameraView>;

const mountIn = (host: Element) => {
  const root = createRoot(host);
  let onStarted: () => void;
  const started = new Promise<void>((resolve) => (onStarted = resolve));
  return {
    render: ({ onCameraReady, ...props }: CameraProps) =>
      root.render(
        <CameraView
          {...props}
          // It is called after a failure to start, too.
          onCameraReady={() => {
            onStarted();
            onCameraReady?.();
          }}
        />,
      ),
    unmount: () => void started.then(() => root.unmount()),
  };
};

/**
 * In a browser expo-camera never stops a stream that arrives after it has unmounted. So it gets a
 * React root of its own, which outlasts the screen until the stream has arrived.
 */
export const Camera = (props: CameraProps) => {
  const host = useRef<HTMLDivElement>(null);
  const camera = useRef<ReturnType<typeof mountIn>>(null);
  // Layout effects, so that the camera starts before the screen's first paint and not after it.
  useLayoutEffect(() => {
    camera.current = host.current && mountIn(host.current);
    return camera.current?.unmount;
  }, []);
  useLayoutEffect(() => camera.current?.render(props));
  return <div ref={host} style={{ display: 'contents' }} />;
};
