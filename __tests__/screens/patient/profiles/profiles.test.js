import { screen } from '@testing-library/react-native';
import { buildHomeSummary } from '../../../support/builders/home';
import { buildProfile, SELF_PROFILE } from '../../../support/builders/profiles';
import { buildErrorResponse, buildPage } from '../../../support/fakeApi';
import { pressButton, renderApp, typeText } from '../../../support/renderApp';

const renderProfiles = ({
  dependants = [buildProfile()],
  saveProfile,
} = {}) => {
  const profiles = [SELF_PROFILE, ...dependants];
  return renderApp({
    route: 'Profiles',
    handlers: {
      getHomeSummary: buildHomeSummary({ profiles }),
      listProfiles: buildPage(profiles),
      saveProfile,
    },
  });
};

const renameDependant = async saveProfile => {
  await renderProfiles({ saveProfile });
  await pressButton(/Léo Martin/);
  await typeText('First name', 'Léon');
  await pressButton('Save');
};

const rejectEdit = () => buildErrorResponse(422, 'validation_failed');

it('offers no deletion for the self profile', async () => {
  await renderProfiles();

  await pressButton(/Camille Martin/);

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Camille');
  expect(screen.queryByRole('button', { name: 'Delete profile' })).toBeNull();
});

it.each([
  ['Waiting to sync', undefined],
  ['Not saved', rejectEdit],
])('lists an unsent edit as %s', async (expectedBadge, saveProfile) => {
  await renameDependant(saveProfile);

  expect(screen.getByRole('button', { name: /Léon Martin/ })).toHaveTextContent(
    expectedBadge,
    { exact: false },
  );
});

it('leads from Home to a rejected edit, which can be discarded', async () => {
  await renameDependant(rejectEdit);
  await pressButton('Back');

  await pressButton('Review profile');
  await pressButton('Discard these changes');

  expect(screen.getByText('Hello, Camille')).toBeOnTheScreen();
  expect(screen.queryByText(/We couldn’t save/)).toBeNull();
});

it('asks before discarding typed changes', async () => {
  await renderProfiles();
  await pressButton('Add a family member');
  await typeText('First name', 'Odile');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('replaces Add with an explanation at 20 profiles', async () => {
  await renderProfiles({
    dependants: Array.from({ length: 19 }, () => buildProfile()),
  });

  expect(screen.getByText(/20 profiles at most/)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Add a family member' }),
  ).toBeNull();
});
