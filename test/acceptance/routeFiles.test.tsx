import { MAX_IMPORT_BYTES } from '@fernmile/contracts';
import { screen } from '@testing-library/react-native';

import {
  createTestPhone,
  launchApp,
  launchAsMember,
  openLibraryTab,
  openMainTab,
  pressButton,
  pressControl,
  settleApp,
  submitSignIn,
} from './support';

const FIRST_SEGMENT =
  '<trkseg><trkpt lat="47.10" lon="9.5"/><trkpt lat="47.11" lon="9.5"/></trkseg>';
const SECOND_SEGMENT =
  '<trkseg><trkpt lat="47.12" lon="9.5"/><trkpt lat="47.13" lon="9.5"/></trkseg>';

const createGpx = (trackContent) => Buffer.from(`<gpx><trk>${trackContent}</trk></gpx>`);

async function chooseFile(bytes) {
  const phone = await launchAsMember();
  phone.filePicker.setFile('track.gpx', bytes);
  await openMainTab('Library');
  await pressButton('Import a route file');
  await pressButton('Choose a file');
  await pressControl('radio', 'Gravel');
  return phone;
}

describe('import', () => {
  it('saves a picked file as a private route of the chosen activity', async () => {
    const phone = await chooseFile(createGpx(`<name>Rheindamm</name>${FIRST_SEGMENT}`));

    await pressButton('Import');
    await pressButton('Save route');

    expect([...phone.api.state.routes.values()].at(-1)).toMatchObject({
      title: 'Rheindamm',
      activity: 'gravel',
      visibility: 'private',
      source: 'imported',
    });
  });

  it('shows a gap between segments before the route is saved', async () => {
    await chooseFile(createGpx(FIRST_SEGMENT + SECOND_SEGMENT));

    await pressButton('Import');

    expect(screen.getByText(/1 gap.*1\.1 km/s)).toBeVisible();
  });

  it('keeps a file from another app through sign-in, and takes the title from its name', async () => {
    const phone = createTestPhone();
    const { user } = phone.api.createSession({ email: 'rider@example.com', displayName: 'Rider' });
    phone.filePicker.setFile('Sunday_ride.GPX', createGpx(FIRST_SEGMENT));
    phone.linkSource.initialUrl = 'content://downloads/42';
    await launchApp(phone);

    await pressControl('radio', 'Cycling');
    await pressButton('Import');
    await submitSignIn(phone, user.email);

    expect(await screen.findByDisplayValue('Sunday ride')).toBeVisible();
  });

  it("names the cause of the server's refusal until another file is chosen", async () => {
    const phone = await chooseFile(createGpx(''));

    await pressButton('Import');
    expect(screen.getByText(/has no track or route/)).toBeVisible();

    phone.filePicker.setFile('other.gpx', createGpx(FIRST_SEGMENT));
    await pressButton('Change file: track');
    expect(screen.queryByText(/has no track or route/)).toBeNull();
  });

  it('refuses an oversized file without uploading it', async () => {
    await chooseFile(new Uint8Array(MAX_IMPORT_BYTES + 1));

    expect(screen.getByText(/larger than 10 MB/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });
});

describe('export', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchAsMember();
    phone.api.addRoute({ title: 'Vaduz / Malbun', ownerId: phone.user.id, visibility: 'private' });
    await openLibraryTab('My Routes');
    await pressButton('Export Vaduz / Malbun');
  });

  it("hands the server's file to the share sheet under the route's title", async () => {
    await pressButton('TCX course');

    expect(phone.shareSheet.sharedFiles).toEqual([
      {
        fileName: 'Vaduz Malbun.tcx',
        mimeType: 'application/vnd.garmin.tcx+xml',
        text: expect.stringContaining('<TrainingCenterDatabase'),
      },
    ]);
  });

  it('says that it needs a connection', async () => {
    await settleApp(() => phone.networkMonitor.setConnected(false));

    await pressButton('GPX track');

    expect(screen.getByText(/Exporting needs a connection/)).toBeOnTheScreen();
  });
});
