import { useEffect, useEffectEvent } from 'react';

/** Calls the latest `onFrame` once per display frame while the component is mounted. */
export function useAnimationFrames(onFrame: () => void): void {
  const handleFrame = useEffectEvent(onFrame);
  useEffect(() => {
    let requestId = requestAnimationFrame(function runFrame() {
      requestId = requestAnimationFrame(runFrame);
      handleFrame();
    });
    return () => cancelAnimationFrame(requestId);
  }, []);
}
