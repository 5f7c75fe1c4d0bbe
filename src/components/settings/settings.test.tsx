import { fireEvent, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { createServices, pressButton } from '@/acceptance/testing/startApp';
import { advanceTime, PORTRAIT_WINDOW, renderApp, resizeWindow } from '@/testing/renderApp';
import { accents } from '@/theme/tokens';

import { seedDisplayName, seedOffice } from '../../../dev/scenarios/seeds';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

let services;

beforeEach(async () => {
  jest.mocked(useLocales).mockReturnValue([{ languageCode: 'en' }]);
  services = createServices();
  await seedDisplayName(services, 'Studio');
  await seedOffice(services);
});

async function renderSettings() {
  const { stores } = await renderApp(services, { initialUrl: '/settings' });
  return stores;
}

async function typeName(...texts: string[]) {
  for (const text of texts) fireEvent.changeText(screen.getByLabelText('Display name'), text);
  await advanceTime();
}

it.each([
  ['radio', 'Codec: H.265', { preferredCodec: 'h265' }],
  ['radio', 'Transport: RTP', { preferredTransport: 'rtp' }],
  ['radio', 'Max frame rate: 30', { maxFps: 30 }],
  ['radio', 'Accent colour: Teal', { accent: 'teal' }],
  ['switch', 'Show stats by default', { statsDefault: true }],
  ['switch', 'Keep screen awake', { keepAwake: false }],
  ['switch', 'Direct touch', { directTouch: true }],
])('saves the %s "%s"', async (role, name, expectedSettings) => {
  const stores = await renderSettings();
  await pressButton(name, role);
  expect(stores.settings.getState().settings).toMatchObject(expectedSettings);
});

it('rounds the pointer speed to a tenth', async () => {
  const stores = await renderSettings();
  fireEvent(screen.getByLabelText('Pointer speed'), 'valueChange', 3.0000001);
  await advanceTime();
  expect(stores.settings.getState().settings.pointerSpeed).toBe(3);
});

it('reports a failed save', async () => {
  await renderSettings();
  services.storage.isRefusing = true;
  await pressButton('Direct touch', 'switch');
  expect(screen.getByText('Your last change wasn’t saved')).toBeVisible();
});

describe('the display name', () => {
  it('is saved trimmed', async () => {
    const stores = await renderSettings();
    await typeName('  Desk ');
    expect(stores.identity.getState().displayName).toBe('Desk');
  });

  it('keeps a trailing space in the field while the user types', async () => {
    await renderSettings();
    await typeName('Desk ');
    expect(screen.getByLabelText('Display name').props.value).toBe('Desk ');
  });

  it('counts an emoji sequence as one character', async () => {
    await renderSettings();
    await typeName('👩‍👩‍👧 居間');
    expect(screen.getByText('4/32')).toBeVisible();
  });

  it('shows the error at 33 characters', async () => {
    await renderSettings();
    await typeName('x'.repeat(33));
    expect(screen.getByText('1–32 characters')).toBeVisible();
  });

  it('stays whole when it is deleted letter by letter', async () => {
    const stores = await renderSettings();
    await typeName('Stu', 'S', '');
    expect(stores.identity.getState().displayName).toBe('Studio');
  });

  it('keeps an unsaved draft through a rotation', async () => {
    await renderSettings();
    await typeName('x'.repeat(33));
    resizeWindow(PORTRAIT_WINDOW);
    expect(screen.getByText('33/32')).toBeVisible();
  });
});

describe('Forget all', () => {
  it('forgets nothing on Cancel', async () => {
    const stores = await renderSettings();
    await pressButton('Forget all');
    await pressButton('Cancel');
    expect(stores.trust.getState().computers).toHaveLength(2);
  });

  it('empties the list once confirmed', async () => {
    await renderSettings();
    await pressButton('Forget all');
    await pressButton('Forget');
    expect(screen.getByText('No trusted computers')).toBeVisible();
  });
});

describe('appearance', () => {
  it('applies an accent at once', async () => {
    await renderSettings();
    await pressButton('Accent colour: Pink', 'radio');
    expect(screen.getByText('Appearance')).toHaveStyle({ color: accents.pink.light });
  });

  it('applies a language at once', async () => {
    await renderSettings();
    await pressButton('Language: System');
    await pressButton('Deutsch', 'radio');
    expect(screen.getByText('Zuletzt verbunden vor 3 Tagen')).toBeVisible();
  });

  it('follows the system language by default', async () => {
    jest.mocked(useLocales).mockReturnValue([{ languageCode: 'es' }]);
    await renderSettings();
    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
  });
});
