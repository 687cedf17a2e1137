import { renderScreen } from '@test/app/render-screen';
import { screen, userEvent } from '@testing-library/react-native';
import { CalendarFeedScreen } from '@/features/exports/calendar-feed-screen';
import { pressButton } from '../../../../../test/app/user-actions';
import { ImportScreen } from './import-screen';

const preview = {
  kind: 'portfolio',
  rows: [{ name: 'oak.com', expiresOn: '2031-07-04' }],
  rejectedCount: 1,
  rejectedRows: [{ line: 3, reason: 'This row has no domain name.' }],
  newCount: 1,
  trackedCount: 0,
  registeredHereCount: 0,
  columns: [{ index: 0, header: 'Domain', example: 'oak.com', field: 'name' }],
  registrar: 'Dynadot',
  ambiguousDate: '4/7/2031',
  sheets: [],
};

test('a file is imported with the date order that the user chose', async () => {
  const { api, platform } = await renderScreen(<ImportScreen />, {
    api: {
      'POST /v1/imports/preview': ({ query }) => ({
        ...preview,
        dateOrder: query.dateOrder ?? null,
      }),
      'POST /v1/imports': {
        addedCount: 1,
        updatedCount: 0,
        unchangedCount: 0,
        rejectedCount: 1,
        rejectedRows: preview.rejectedRows,
      },
    },
  });
  platform.files.pickFile
    .mockRejectedValueOnce(new Error('NotReadableError'))
    .mockResolvedValueOnce({ name: 'huge.csv', byteCount: 60e6 })
    .mockResolvedValueOnce({
      name: 'names.csv',
      byteCount: 7,
      readBytes: async () => new TextEncoder().encode('oak.com'),
    });
  await pressButton('Choose a file');
  expect(await screen.findByText(/couldn't read this file/)).toBeVisible();
  await pressButton('Choose a file');
  expect(await screen.findByText(/at most 50 MB/)).toBeVisible();

  await pressButton('Choose a file');
  expect(await screen.findByRole('button', { name: 'Import' })).toBeDisabled();
  await userEvent.press(screen.getByText('4 Jul 2031'));
  await pressButton('Import 1 name');
  expect(await screen.findByText('Import finished')).toBeVisible();
  expect(screen.getByText('Line 3')).toBeVisible();
  expect(api.getRequests('POST /v1/imports')).toMatchObject([
    { body: 'oak.com', query: { dateOrder: 'day_first', registrar: 'Dynadot' } },
  ]);
});

test('replacing the calendar link shows the new one', async () => {
  const url = 'https://example.com/expiries.ics?token=new';
  await renderScreen(<CalendarFeedScreen />, {
    api: {
      'GET /v1/calendar-feed': { createdAt: '2027-01-05T12:00:00Z' },
      'POST /v1/calendar-feed': { url },
    },
  });
  await pressButton('Replace link');
  await pressButton('Replace');
  expect(await screen.findByText(url)).toBeVisible();
});
