import { screen } from '@testing-library/react-native';

import { pressButtons } from '../../../test/buttons';
import { renderApp } from '../../../test/renderApp';
import { listPhotos } from '../../domain/photos/photoRepository';

describe('the library', () => {
  test('files that cannot be imported are named with the cause', async () => {
    const app = await renderApp();
    const corruptPhoto = { fileName: 'broken.jpg', bytes: new Uint8Array(8) };
    app.photoLibrary.nextSelection = [{}, {}, corruptPhoto, {}, {}];

    await pressButtons(app, 'Choose from library');

    expect(screen.getByText('broken.jpg is damaged or isn’t a supported photo.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save 4 photos' })).toBeOnTheScreen();
  });

  test('the view of one imported photo can be used for all', async () => {
    const app = await renderApp();
    app.photoLibrary.nextSelection = [{}, {}, {}];
    await pressButtons(app, 'Choose from library');

    await app.user.press(screen.getByRole('radio', { name: 'Upper' }));
    await pressButtons(app, 'Use Upper for all 3', 'Save 3 photos');

    expect(listPhotos(app.database, 'upper', 10)).toHaveLength(3);
  });

  test('one view for all is not offered once the user sorts photos into views', async () => {
    const app = await renderApp();
    app.photoLibrary.nextSelection = [{}, {}, {}];
    await pressButtons(app, 'Choose from library');
    await app.user.press(screen.getByRole('radio', { name: 'Upper' }));

    await pressButtons(app, /^Photo 2,/);
    await app.user.press(screen.getByRole('radio', { name: 'Lower' }));

    expect(screen.queryByRole('button', { name: /for all/ })).toBeNull();
  });

  test('when nothing can be imported, the message says why', async () => {
    const app = await renderApp();
    app.photoLibrary.nextSelection = [{ fileName: 'huge.jpg', width: 20_000, height: 20_000 }];

    await pressButtons(app, 'Choose from library');

    expect(screen.getByText(/huge.jpg is larger than 110 megapixels/)).toBeOnTheScreen();
  });

  test('a photo without a date asks for one and proposes today', async () => {
    const app = await renderApp();
    app.photoLibrary.nextSelection = [{ exifDateTime: '0000:00:00 00:00:00' }];

    await pressButtons(app, 'Choose from library');

    expect(screen.getByText('When was this taken?')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Date taken/ })).toHaveTextContent(/Today/);
  });

  test('a selection that Android interrupted becomes a draft at launch', async () => {
    await renderApp({ prepare: ({ photoLibrary }) => photoLibrary.interruptedSelection.push({}) });

    expect(await screen.findByText('1 photo not saved yet')).toBeOnTheScreen();
  });
});
