/** The computer that serves this page also runs the emulators and the inbox. */
export const DEV_HOST = window.location.hostname;
