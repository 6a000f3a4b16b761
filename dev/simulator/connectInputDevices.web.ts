import { setKeyPressed, setPointer } from './manualControl';

export function connectInputDevices(): void {
  window.addEventListener('keydown', ({ code }) => setKeyPressed(code, true));
  window.addEventListener('keyup', ({ code }) => setKeyPressed(code, false));
  window.addEventListener('pointermove', ({ clientX, clientY }) =>
    setPointer({ x: clientX, y: clientY }, { width: window.innerWidth, height: window.innerHeight }),
  );
}
