// Renders the routes directly, with params that a child's Progress tabs never pass.
import { render, screen } from '@testing-library/react-native';
import DisplayProvider from '@/components/common/DisplayProvider';
import { library } from '@/content/library';
import { AppContext } from '@/hooks/useAppContext';
import ReportScreen from '@/screens/ReportScreen';
import WorksheetScreen from '@/screens/WorksheetScreen';
import { createStores } from '@/stores/createStores';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { flushPromises } from '../support/appDriver';

async function renderRoute(RouteScreen, params) {
  const services = createFakeServices();
  const stores = createStores(services, library);
  await stores.launchStore.getState().loadState();
  const entries = ['Ava', 'Ben', 'Sam'].map((name) => ({ name, avatarId: 'fox' }));
  await stores.playerStore.getState().addPlayers(entries);
  render(
    <AppContext value={{ services, ...stores }}>
      <DisplayProvider>
        <RouteScreen navigation={{ goBack() {} }} route={{ params }} />
      </DisplayProvider>
    </AppContext>,
  );
  await flushPromises();
}

it('offers no worksheet for a locked chapter', async () => {
  const lockedChapter = library.chapters.find((chapter) => !chapter.free);
  await renderRoute(WorksheetScreen, { chapterId: lockedChapter.id, misconceptionId: null });

  expect(screen.getByText('This chapter is locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Print')).toBeNull();
});

it('reports on all three children without a playerId', async () => {
  await renderRoute(ReportScreen, undefined);

  expect(screen.getByText('In the report: 6 pages')).toBeOnTheScreen();
});
