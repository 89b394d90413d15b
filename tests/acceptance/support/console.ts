import type { BrowserContext } from '@playwright/test';

const NOT_OURS = [
  // Chromium's own note on each refusal and each cut connection.
  /^Failed to load resource/,
  // react-native-paper-dates' clock face asks for a driver that only phones have.
  /^Animated: `useNativeDriver` is not supported/,
];

/** Collects every uncaught exception, error and warning from this context's pages. */
export function watchConsole(context: BrowserContext) {
  const complaints = [];
  context.on('weberror', (event) => complaints.push(event.error().stack));
  context.on('console', (message) => {
    if (!['error', 'warning'].includes(message.type())) return;
    if (NOT_OURS.some((known) => known.test(message.text()))) return;
    complaints.push(message.text());
  });
  return complaints;
}
