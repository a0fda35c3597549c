import { render, screen } from '@testing-library/react-native';
import DisplayProvider from '@/components/common/DisplayProvider';
import { library } from '@/content/library';
import { AppContext } from '@/hooks/useAppContext';
import { createStores } from '@/stores/createStores';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { flushPromises } from '../../test/support/appDriver';
import WorksheetScreen from './WorksheetScreen';

// No screen links to the worksheet of a locked chapter, so this test renders the route directly.
it('offers no worksheet for a locked chapter', async () => {
  const services = createFakeServices();
  const params = {
    chapterId: library.chapters.find(({ free }) => !free).id,
    misconceptionId: null,
  };
  render(
    <AppContext value={{ services, ...createStores(services, library) }}>
      <DisplayProvider>
        <WorksheetScreen navigation={{ goBack() {} }} route={{ params }} />
      </DisplayProvider>
    </AppContext>,
  );
  await flushPromises();

  expect(screen.getByText('This chapter is locked')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Print')).toBeNull();
});
