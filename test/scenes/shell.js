import { openTab } from '../support/app.js';
import { fillDisk } from '../support/storage.js';
import { HISTORY, LIBRARY, UNMAPPED, WORDY } from './content.js';

export const shell = {
  'first run': async ({ page, t, show, press, see }) => {
    await page.goto('/');
    await see('common.motto');
    await show('welcome');
    await press('settings.dancer.start');
    await show('home-empty');
    for (const tab of ['Library', 'Train', 'Learn', 'Progress']) {
      await openTab(page, t(`common.tabs.${tab}Tab`));
      await show(`${tab.toLowerCase()}-empty`);
    }
  },

  tabs: async ({ page, t, open, show }) => {
    await open({ songs: [UNMAPPED], stores: HISTORY });
    await show('home');
    for (const tab of ['Train', 'Learn', 'Progress']) {
      await openTab(page, t(`common.tabs.${tab}Tab`));
      await show(tab.toLowerCase());
    }
  },

  settings: async ({ open, show, press, pick }) => {
    await open({ ...LIBRARY, path: '/settings' });
    await show('settings');
    for (const part of ['dancer', 'privacy', 'credits']) {
      await pick('button', `settings.${part}.title`);
      await show(`settings-${part}`);
      await press('common.back');
    }
    await press('settings.erase.action');
    await show('settings-erase');
  },

  store: async ({ page, open, show, press, pick, see }) => {
    const buy = () => pick('button', 'store.buy', { price: '' });
    const answers = page.getByRole('dialog').getByRole('button');
    await open({ path: '/store' });
    await show('store');
    await buy();
    await show('store-payment');
    await answers.nth(1).click();
    await see('store.outcome.declined');
    await show('store-declined');
    await page.context().setOffline(true);
    await press('store.restore');
    await see('store.outcome.unavailable');
    await show('store-offline');
    await page.context().setOffline(false);
    await buy();
    await answers.first().click();
    await see('store.owned');
    await show('store-owned');
  },

  'storage trouble': async ({ page, t, open, show, pick, see }) => {
    await open({ songs: [WORDY], files: { 'songs.b.json': '{"seq' } });
    await see('storage.setAside.damaged');
    await show('storage-damaged');
    await openTab(page, t('common.tabs.SettingsTab'));
    await fillDisk(page, /./);
    await pick('switch', 'count.voice.voiceOn.title');
    await see('storage.unsaved');
    await show('storage-full');
  },

  crash: async ({ page, open, show, see }) => {
    await page.addInitScript(() => delete Date.prototype.getUTCDay);
    await open({ path: '/progress', stores: HISTORY });
    await see('common.crash.title');
    await show('crash');
  },
};
