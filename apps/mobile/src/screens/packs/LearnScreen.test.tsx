import { render, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { PACKS } from '../../content/packCatalog';
import { ThemeProvider } from '../../ui/theme';
import { MarkdownBody } from './MarkdownBody';

async function searchLearn(query, scenarios = ['empty']) {
  const app = await renderApp({ initialTab: 'Record', scenarios });
  await app.user.press(screen.getByRole('button', { name: /^Learn/ }));
  await app.user.paste(screen.getByLabelText('Search topics'), query);
  return app;
}

test.each(PACKS.map(({ id, bodyMd }) => [id, bodyMd]))(
  '%s renders with no Markdown syntax left',
  (_packId, bodyMd) => {
    render(
      <ThemeProvider themeName="light">
        <MarkdownBody markdown={bodyMd} />
      </ThemeProvider>,
    );

    expect(screen.getByRole('heading', { name: /^When to see a dentist/ })).toBeOnTheScreen();
    expect(screen.queryAllByText(/[*#]|&\w+;/)).toEqual([]);
  },
);

test('a lay word leads to a pack and its library link', async () => {
  const { user, linkOpener } = await searchLearn('canker');
  await user.press(screen.getByRole('button', { name: /^Mouth ulcers/ }));

  await user.press(screen.getAllByRole('link', { name: /^Canker Sores/ })[0]);

  expect(linkOpener.openedUrls).toEqual(['https://medlineplus.gov/cankersores.html']);
});

test('a pack without a condition code has no library section and no offline note', async () => {
  const { user } = await searchLearn('floss', ['empty', 'offline']);

  await user.press(screen.getByRole('button', { name: /^Cleaning between teeth/ }));

  expect(screen.getByRole('heading', { name: 'Sources' })).toBeOnTheScreen();
  expect(screen.queryByText(/health library|You’re offline/)).toBeNull();
});

test('a search without results can become a visit question', async () => {
  const { user } = await searchLearn('veneers');

  await user.press(screen.getByRole('button', { name: 'Add to visit questions' }));

  expect(screen.getByLabelText('Question')).toHaveDisplayValue('veneers');
});
