import { QUESTIONS } from '@unocho/core/learning';
import { HISTORY } from './content.js';

export const learning = {
  lesson: async ({ open, show, press }) => {
    await open({ path: '/lessons/salsa-beat-one', stores: HISTORY });
    await show('lesson-card');
    await press('learn.lesson.skip');
    await show('lesson-briefing');
  },

  quiz: async ({ page, open, show, press }) => {
    const answer = () =>
      page.getByRole('group').getByRole('button').last().click();
    await open({ path: '/lessons/salsa-one-or-five', stores: HISTORY });
    await show('lesson-tune');
    await press('learn.lesson.skip');
    await press('learn.lesson.start');
    await show('quiz');
    await answer();
    await show('quiz-answered');
    for (let asked = 1; asked < QUESTIONS; asked++) {
      await press('learn.lesson.next');
      await answer();
    }
    await press('learn.quiz.finish');
    await show('quiz-result');
  },

  'closed doors': async ({ page, open, show, see }) => {
    await open({ path: '/lessons/salsa-on-two' });
    await show('lesson-locked');
    await page.goto('/lessons/salsa-full-band');
    await see('learn.path.open');
    await show('lesson-not-reached');
    await page.goto('/songs/none');
    await see('songs.gone.title');
    await show('song-gone');
  },

  guides: async ({ page, t, open, show, pick }) => {
    await open({ path: '/learn/guides' });
    await show('guides');
    await pick('button', 'learn.guides.list.clave.note');
    const name = t('learn.example.play', { caption: '' });
    await page.getByRole('button', { name }).first().waitFor();
    await show('guide');
  },
};
