import type { AudioPlayer } from 'expo-audio';

/** `HTMLMediaElement.play` rejects with these when it is paused at once, and when autoplay is blocked. */
const EXPECTED_ERROR_NAMES = ['AbortError', 'NotAllowedError'];

function handlePlayRejection(event: PromiseRejectionEvent): void {
  const { reason } = event;
  if (
    reason instanceof DOMException &&
    EXPECTED_ERROR_NAMES.includes(reason.name) &&
    reason.message.includes('play()')
  )
    event.preventDefault();
}

export function startPlayer(player: Pick<AudioPlayer, 'play'>): void {
  // expo-audio drops the element's promise, so only the window can handle it. A repeated listener is ignored.
  window.addEventListener('unhandledrejection', handlePlayRejection);
  player.play();
}
