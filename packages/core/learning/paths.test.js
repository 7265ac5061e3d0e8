import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { hasClave } from '../band/index.js';
import { DANCES } from '../dances/index.js';
import { LEVELS } from '../profile/index.js';
import { lessonById, lessonsOf, tempoOf } from './index.js';

test('salsa teaches the 1 in a full band before any clave', () => {
  const skills = lessonsOf('salsa').map(({ skill }) => skill);
  assert.ok(skills.lastIndexOf('beat1') < skills.indexOf('clave'));
});

for (const dance of DANCES) {
  describe(`the ${dance} path`, () => {
    const lessons = lessonsOf(dance);

    test('teaches pulse, the 1 and silence, and clave only where there is one', () => {
      const skills = new Set(lessons.map(({ skill }) => skill));
      assert.ok(lessons.length >= (dance === 'salsa' ? 10 : 4));
      assert.ok(
        ['pulse', 'beat1', 'silence'].every((skill) => skills.has(skill)),
      );
      assert.equal(
        skills.has('clave') || skills.has('claveDirection'),
        hasClave(dance),
      );
    });

    test('lets help fade on the way to finding the 1 in a full band, which is free', () => {
      const { order, premium } = lessonById(`${dance}-mid-song`);
      const stages = lessons
        .slice(0, order)
        .map(({ help }) => help)
        .filter((help, index, all) => help !== all[index - 1]);
      assert.match(stages.join(' '), /^voice guide (band )?arrangement$/);
      assert.equal(premium, false);
    });

    test('starts free, and runs faster at each level', () => {
      assert.ok(lessons.slice(0, 3).every(({ premium }) => !premium));
      const paces = [
        { level: 'beginner', isSlower: true },
        ...LEVELS.map((level) => ({ level })),
      ];
      const tempos = paces.map((pace) => tempoOf(lessons[0], pace));
      assert.ok(tempos.every((bpm, index) => bpm > (tempos[index - 1] ?? 60)));
    });
  });
}
