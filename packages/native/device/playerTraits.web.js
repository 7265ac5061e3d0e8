// Fitted to recordings of Chromium between half and 1.25 times the speed.
export const stretchLeadMs = (rate) =>
  rate === 1 ? 0 : Math.max(0, 8 + 46 * (1 - rate));

// Chromium's position scatters while it resamples.
export const FIRST_READING_ERROR_MS = 6;

// A page that was just reloaded has had no press yet.
export const mayAutoplay = () => navigator.userActivation.hasBeenActive;

// expo-audio drops the promise of `play()`, which rejects when a pause overtakes
// it or the browser refuses. The position has told us of both.
window.addEventListener('unhandledrejection', (event) => {
  const { reason } = event;
  if (reason instanceof DOMException && reason.message.includes('play()')) {
    event.preventDefault();
  }
});
