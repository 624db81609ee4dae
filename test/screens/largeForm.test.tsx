import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { seedAnswers } from '../../dev/seed/seedProcess';
import { createField } from '../support/domainFactories';
import { openFormAsWorker } from '../support/formSteps';
import { enterText, press, setConnected } from '../support/renderApp';
import { createTemplateContent, seedInspection } from '../support/seedInspection';

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('../support/mockListLayout'),
);

async function openLargeForm(fieldCount, answeredCount = 0) {
  const fields = Array.from({ length: fieldCount }, (_, index) => createField(`field${index}`, 'text'));
  const seeded = await seedInspection({ status: 'in_progress' }, createTemplateContent(fields));
  await seedAnswers(
    seeded,
    seeded.process,
    Object.fromEntries(fields.slice(0, answeredCount).map(({ key }) => [key, 'Answered'])),
  );
  return openFormAsWorker(seeded);
}

/** A host element gets new props exactly when the component that returns it renders. */
function getHostProps() {
  const hostElements = screen.UNSAFE_root.findAll(({ type }) => type === 'Text' || type === 'TextInput');
  return new Set(hostElements.map(({ props }) => props));
}

afterEach(() => ScrollView.prototype.scrollTo.mockReset());

test.each([50, 500])('a form of %d fields mounts only the inputs near the viewport', async (fieldCount) => {
  await openLargeForm(fieldCount);

  expect((await screen.findAllByLabelText(/^field/)).length).toBeLessThan(25);
});

test('Submit jumps to a first error that is not rendered yet', async () => {
  await openLargeForm(500, 480);
  const firstInput = await screen.findByLabelText('field0');
  const scrollView = screen
    .UNSAFE_getAllByType(ScrollView)
    .findLast((view) => view.findAll((node) => node === firstInput).length > 0);
  ScrollView.prototype.scrollTo.mockImplementation((contentOffset) =>
    fireEvent.scroll(scrollView, {
      nativeEvent: {
        contentOffset,
        contentSize: { width: 400, height: 50_200 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    }),
  );
  expect(screen.queryByLabelText('field480')).toBeNull();

  await press('Submit');

  expect(await screen.findByLabelText('field480')).toBeOnTheScreen();
});

test('a keystroke in a form of 500 fields renders only its field and the save indicator', async () => {
  await setConnected(await openLargeForm(500), false);
  await enterText('field3', 'A');
  await screen.findByText('Saved');
  const previousProps = getHostProps();

  await enterText('field3', 'AB');
  await screen.findByText('Saved');

  const renderedTexts = [...getHostProps()]
    .filter((props) => !previousProps.has(props))
    .flatMap((props) => props.value ?? props.children);
  expect(renderedTexts.filter((text) => typeof text === 'string' && /\w/.test(text))).toEqual([
    'Saved',
    'field3',
    'AB',
  ]);
});
