import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { SAMPLE_RATE } from '@unocho/core/audio';
import { beatLengthMs } from '@unocho/core/beats';
import { hearMap } from '@unocho/scripts/songs/hearMap.js';
import { publishedSong } from '@unocho/scripts/songs/published.js';
import { SCORES } from '@unocho/scripts/songs/scores/index.js';
import { loadBundledBank } from '@unocho/scripts/sounds/bundled.js';

// What an AAC encoder's delay would add if the file did not declare it.
const ENCODER_DELAY_MS = 23;

const decodeToMono = async (page, file) => {
  const decoded = await page.evaluate(
    async ([encoded, sampleRate]) => {
      const response = await fetch(`data:;base64,${encoded}`);
      const context = new OfflineAudioContext(1, 1, sampleRate);
      const audio = await context.decodeAudioData(await response.arrayBuffer());
      const right = audio.getChannelData(1);
      const mono = Int16Array.from(
        audio.getChannelData(0),
        (left, frame) => (left + right[frame]) * 16_000,
      );
      const reader = new FileReader();
      reader.readAsDataURL(new Blob([mono]));
      await new Promise((resolve) => (reader.onload = resolve));
      return reader.result.split(',')[1];
    },
    [readFileSync(file, 'base64'), SAMPLE_RATE],
  );
  return new Int16Array(new Uint8Array(Buffer.from(decoded, 'base64')).buffer);
};

const shifted = (beatMap, byMs) => ({
  ...beatMap,
  anchors: beatMap.anchors.map(([beat, ms]) => [beat, ms + byMs]),
});

for (const score of SCORES) {
  test(`the map of ${score.title} fits its encoded audio`, async ({ page }) => {
    const { audioFile, beatMap, durationMs } = publishedSong(score);
    const samples = await decodeToMono(page, audioFile);
    const bank = await loadBundledBank();
    const heardMs = (samples.length * 1000) / SAMPLE_RATE;
    expect(Math.abs(heardMs - durationMs)).toBeLessThan(50);

    const right = hearMap(samples, beatMap, score, bank);
    expect(right.strokesOnTime).toBeGreaterThan(0.9);
    expect(right.notesInPlace).toBeGreaterThan(0.85);

    // The same ear must fault a map that is a little late and calls 5 the 1.
    const wrongMs = 4 * beatLengthMs(beatMap, 0) + ENCODER_DELAY_MS;
    const wrong = hearMap(samples, shifted(beatMap, wrongMs), score, bank);
    expect(wrong.strokesOnTime).toBeLessThan(0.7);
    expect(wrong.notesInPlace).toBeLessThan(0.7);
  });
}
