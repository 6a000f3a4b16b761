const BROWSER_GLOBALS = `
  alert BroadcastChannel Buffer confirm createImageBitmap crypto document history indexedDB localStorage location
  matchMedia MediaRecorder MessageChannel navigator Notification OffscreenCanvas Path2D prompt screen self
  sessionStorage VideoFrame WebAssembly window Worker`;
const NEWER_GLOBALS = 'FinalizationRegistry Iterator SharedArrayBuffer structuredClone Temporal';
const STATIC_PROPERTIES = {
  Array: 'fromAsync',
  Intl: 'DisplayNames DurationFormat ListFormat Locale RelativeTimeFormat Segmenter supportedValuesOf',
  Map: 'groupBy',
  Object: 'groupBy',
  Promise: 'try withResolvers',
  RegExp: 'escape',
  URL: 'createObjectURL',
};
const METHODS = `
  formatRange formatToParts isDisjointFrom isSubsetOf isSupersetOf isWellFormed symmetricDifference
  throwIfAborted toSorted toWellFormed`;

const message =
  'Phones run Hermes, where this is missing or incomplete. Browser code belongs in a .web file.';
const splitNames = (text) => text.trim().split(/\s+/);

/** Selectors for `no-restricted-syntax`: iterator helpers, and the Set methods whose names zod also uses. */
const HERMES_SYNTAX_RESTRICTIONS = [
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]' +
    "[object.callee.property.name=/^(entries|keys|matchAll|values)$/][object.callee.object.name!='Object']",
  "CallExpression[callee.property.name=/^(difference|intersection|union)$/][callee.object.name!='z']",
].map((selector) => ({ selector, message }));

/** Rejects what TypeScript's libraries, Node or Chromium provide and a phone does not. */
const HERMES_CONFIG = {
  files: ['index.ts', '{app,assets,components,constants,core,hooks,lib,overlays}/**/*.{ts,tsx}'],
  ignores: [
    '**/*.{web,test,motion}.{ts,tsx}',
    '**/web/**',
    // Only .web files import these.
    'lib/export/downloadBlob.ts',
    'lib/videos/blobStorage.ts',
    'overlays/painter/canvasPainter.ts',
  ],
  rules: {
    'no-restricted-globals': [
      'error',
      ...splitNames(`${BROWSER_GLOBALS} ${NEWER_GLOBALS}`).map((name) => ({ name, message })),
    ],
    'no-restricted-properties': [
      'error',
      ...Object.entries(STATIC_PROPERTIES).flatMap(([object, names]) =>
        splitNames(names).map((property) => ({ object, property, message })),
      ),
      ...splitNames(METHODS).map((property) => ({ property, message })),
    ],
  },
};

module.exports = { HERMES_CONFIG, HERMES_SYNTAX_RESTRICTIONS };
