import { aProfile } from '@coach/core/test/records';
import { fireEvent, screen } from 'expo-router/testing-library';
import { getCatalogue } from '@/media/catalogue';
import { openRecordStore } from '@/store/record-store';
import { installApp, launch, layOut, press } from './phone-app';
import { connectToServer } from './phone-network';

// Phones load this source. Jest would load the compiled copy, whose callbacks do not become worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

/** A list takes presses once it has been measured, and then its rows. */
async function layOutList() {
  await layOut();
  await layOut();
}

beforeAll(connectToServer);

test('she finds a workout, reads how to do a move and keeps it as a favourite', async () => {
  const services = installApp();
  openRecordStore(services.storage).change(() => ({ profile: aProfile() }));
  await launch(services, '/library');

  fireEvent.changeText(screen.getByLabelText('Search workouts or moves'), 'loose and long');
  await layOutList();
  await press(/^Long and Loose,/, 'link');
  expect(screen).toHavePathname('/video');
  await press('Add to favourites');

  await press(/^Final rest on back/);
  const [firstStep] = getCatalogue().moveById.get('final_rest_on_back')!.instructions;
  expect(screen.getByText(firstStep)).toBeOnTheScreen();
  await press('Close');
  await press('Back');

  await press('Favourites');
  await layOutList();
  await press('Remove Long and Loose from favourites');
  expect(screen.getByRole('heading', { name: 'No favourites yet' })).toBeOnTheScreen();
});
