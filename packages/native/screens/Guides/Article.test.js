import { NavigationContainer } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { guideById } from '@unocho/core/learning';
import { readFileSync } from 'node:fs';
import { BUNDLED_ENTRY, useCatalogue } from '../../stores/catalogue';
import { Article } from './Article';

// Only Metro turns Markdown into assets.
jest.mock('@unocho/translations/guides', () => ({}));

test('a guide draws its headings, lists and examples with native views', () => {
  const markdown = readFileSync(
    `${__dirname}/../../../translations/guides/en/bachata.md`,
    'utf8',
  );
  render(
    <Article markdown={markdown} examples={guideById('bachata').examples} />,
    { wrapper: NavigationContainer },
  );
  expect(screen.getByRole('heading', { name: 'Three gears' })).toBeVisible();
  expect(screen.getByText(/^Majao lifts the chorus/)).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^Play/ })).toHaveLength(3);
});

test('an excerpt of a premium song leads to the Store, and does not play', () => {
  useCatalogue.setState({
    entries: [{ ...BUNDLED_ENTRY, id: 'paid', premium: true }],
  });
  const examples = { song: { songId: 'paid', section: 'coro' } };
  render(<Article markdown="![The coro](song)" examples={examples} />, {
    wrapper: NavigationContainer,
  });
  expect(screen.getByRole('button', { name: 'Play: The coro' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'See the Store' })).toBeVisible();
});
