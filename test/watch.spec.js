import { button, expect, openApp, test, text } from './support/app.js';
import { clicksFor, fileSong } from './support/songs.js';

test(
  'check 12: a lost watch shows "Paused" within 2 s, and the phone counts on',
  { tag: '@realtime' },
  async ({ page, context }) => {
    const song = fileSong({ durationMs: 120_000, sections: [['coro', 0, 30]] });
    const watch = await context.newPage();
    await watch.goto('/watch');
    await expect(text(watch, 'Paused')).toBeVisible();
    await openApp(page, { songs: [song], files: clicksFor(song) });
    await button(page, 'Count along').click();
    await expect(button(page, 'Your watch shows the count')).toBeVisible();
    await expect(text(watch, 'coro')).toBeVisible();
    await expect(watch.getByRole('timer')).toHaveText(/^[1-8]$/);

    // Read by a timer of the watch's own, which a busy machine delays alike.
    const twoSecondsOn = await button(watch, 'Disconnect').evaluate(
      async (control) => {
        control.click();
        await new Promise((resolve) => setTimeout(resolve, 2000));
        await new Promise(requestAnimationFrame);
        return document.body.innerText;
      },
    );
    expect(twoSecondsOn).toContain('Paused');
    await expect(text(page, 'Watch out of reach')).toBeVisible();
    const count = page.getByRole('timer');
    await expect(count).not.toHaveText(await count.textContent());

    await button(watch, 'Connect').click();
    await expect(text(watch, 'coro')).toBeVisible();
    await expect(text(page, 'Watch out of reach')).toBeHidden();
  },
);
