/** Resolves to no track unless access was granted before: the player is too far away to answer a prompt. */
export async function openMicrophoneTracks(): Promise<MediaStreamTrack[]> {
  try {
    if ((await navigator.permissions.query({ name: 'microphone' })).state !== 'granted') return [];
    // Speech processing would remove the game's own music and cues.
    const audio = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
    return (await navigator.mediaDevices.getUserMedia({ audio })).getTracks();
  } catch (error) {
    console.warn('Opening the microphone failed; the video is silent', error);
    return [];
  }
}
