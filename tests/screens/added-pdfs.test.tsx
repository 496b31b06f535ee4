import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createPickedFile } from '@/tests/support/test-manuals';
import { createTestServices } from './support/create-test-services';
import { renderApp } from './support/render-app';
import { BOILER_ROUTE } from './support/render-with-manuals';
import { tapControls } from './support/user-actions';

async function addFile({ filePicker, fileStore }, fields) {
  filePicker.pickFile.mockResolvedValueOnce(createPickedFile(fileStore, fields));
  await tapControls('Add a PDF');
}

test('a boiler with no manual says so', async () => {
  await renderApp(BOILER_ROUTE);

  expect(screen.getByText('No manual for this boiler yet')).toBeOnTheScreen();
});

test("a boiler links to the manufacturer's literature page", async () => {
  await renderApp(BOILER_ROUTE);

  await tapControls('Worcester Bosch manuals');

  expect(Linking.openURL).toHaveBeenCalledWith('https://www.worcester-bosch.co.uk/professional/support/literature');
});

test('an added PDF opens in a build with no API address', async () => {
  const services = await renderApp(BOILER_ROUTE, { ...(await createTestServices()), apiClient: null });
  await addFile(services, { name: 'CDi range.pdf', content: '%PDF-range' });

  await tapControls(/^CDi range, Added by you/);

  expect(screen.getByText(/^%PDF-range/)).toBeOnTheScreen();
});

test('refuses a file that is not a PDF', async () => {
  const services = await renderApp(BOILER_ROUTE);

  await addFile(services, { content: '<html>' });

  expect(screen.getByText("That file isn't a PDF – choose another")).toBeOnTheScreen();
});

test('another model of the make can use an added PDF', async () => {
  const services = await renderApp(BOILER_ROUTE);
  await addFile(services, { name: 'CDi range.pdf' });
  screen.unmount();
  await renderApp('/boilers/worcester-bosch-greenstar-35cdi', services);

  await tapControls("Use another model's PDF", 'CDi range');

  expect(screen.getByLabelText(/^CDi range, Added by you/)).toBeOnTheScreen();
});

test('Remove takes an added PDF off the model', async () => {
  await addFile(await renderApp(BOILER_ROUTE), { name: 'CDi range.pdf' });

  await tapControls('Remove: CDi range', 'Remove PDF');

  expect(screen.getByText('No manual for this boiler yet')).toBeOnTheScreen();
});
