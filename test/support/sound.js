// Watches the browser's audio elements from outside the app.

export const watchPlayers = (page) =>
  page.addInitScript(() => {
    const { play } = HTMLMediaElement.prototype;
    let started = [];
    const noteSetOff = ({ target }) => (target.setOffAt = target.currentTime);
    HTMLMediaElement.prototype.play = function watchedPlay() {
      started = [
        ...started.filter((each) => each !== this && !each.paused),
        this,
      ];
      if (this.paused) noteSetOff({ target: this });
      this.addEventListener('seeking', noteSetOff);
      return play.call(this);
    };
    window.audiblePlayers = () =>
      started.filter(
        (each) => !each.paused && !each.muted && each.volume > 0.01,
      );
  });

/** What is sounding, oldest first, with the wall time of each reading. */
export const audiblePlayers = (page) =>
  page.evaluate(() =>
    window.audiblePlayers().map((player) => ({
      uri: player.src,
      rate: player.playbackRate,
      positionMs: player.currentTime * 1000,
      epochMs: performance.timeOrigin + performance.now(),
    })),
  );

/** Waits for sound, and gives the wall time at which its file was at 0. */
export const playbackEpochMs = async (page) => {
  // A player's position is only steady some way past a start or a seek.
  await page.waitForFunction(() => {
    const [player] = window.audiblePlayers();
    return (
      player && !player.seeking && player.currentTime - player.setOffAt > 0.4
    );
  });
  const [{ epochMs, positionMs, rate }] = await audiblePlayers(page);
  return epochMs - positionMs / rate;
};

/** Moves what is sounding on to a place in its file, to spare a test the wait. */
export const skipTo = async (page, positionMs) => {
  await playbackEpochMs(page);
  await page.evaluate((ms) => {
    window.audiblePlayers()[0].currentTime = ms / 1000;
  }, positionMs);
};

/** The first bytes of the file that a player is playing. */
export const bytesPlayedBy = async (page, { uri }, length) => {
  const dataUrl = await page.evaluate(
    async ([source, end]) => {
      const reader = new FileReader();
      reader.readAsDataURL((await (await fetch(source)).blob()).slice(0, end));
      await new Promise((resolve) => (reader.onload = resolve));
      return reader.result;
    },
    [uri, length],
  );
  return new Uint8Array(Buffer.from(dataUrl.split(',')[1], 'base64'));
};
