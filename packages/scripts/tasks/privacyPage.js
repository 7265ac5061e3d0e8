import { LANGUAGES, STRINGS } from '@unocho/translations';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const STYLE = `
  :root { color-scheme: light dark }
  body { max-width: 40rem; margin: auto; padding: 1rem; font: 1rem/1.5 system-ui, sans-serif }
  h1, a { color: light-dark(#be123c, #fb7185) }
  h2 { margin-bottom: -0.6rem; font-size: 1.1rem }
  article { margin-block: 2rem 4rem }`;

const articleIn = (language) => {
  const { title, summary, topics } = STRINGS[language].settings.privacy;
  const parts = Object.values(topics).map(
    (topic) => `<h2>${topic.title}</h2><p>${topic.text}</p>`,
  );
  return `<article id="${language}" lang="${language}">
<h1>Unocho: ${title}</h1><p><strong>${summary}</strong></p>
${parts.join('\n')}</article>`;
};

/** The Privacy screen as plain HTML, which a store reads without running the app. */
export const addPrivacyPage = (output) => {
  const links = Object.entries(LANGUAGES).map(
    ([language, name]) => `<a href="#${language}">${name}</a>`,
  );
  writeFileSync(
    join(output, 'privacy.html'),
    `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>${STRINGS.en.settings.privacy.title} · Unocho</title>
<style>${STYLE}</style>
<nav>${links.join(' · ')}</nav>
<main>${Object.keys(LANGUAGES).map(articleIn).join('\n')}</main>
</html>`,
  );
};
