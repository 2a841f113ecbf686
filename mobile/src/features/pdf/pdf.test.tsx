import { Refusal } from '@outgate/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { renderApp, yardFor } from '../../../test/renderApp';
import { choose, press } from '../../../test/taps';
import { Unreachable } from '../../api/Unreachable';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const pdfNamed = async (name) => ({
  name: `${name}.pdf`,
  mime: 'application/pdf',
  bytes: Uint8Array.of(1),
});

const yardPrinting = (calls) => {
  const { api, center, session } = yardFor('operations');
  const printing = { ...api, actAs: (token) => ({ ...api.actAs(token), ...calls }) };
  return { api, center, open: (path) => renderApp(printing, session, path) };
};

const expectShared = (name) =>
  waitFor(() => expect(jest.mocked(shareAsync).mock.lastCall?.[0]).toContain(`/${name}.pdf`));

it('shares a trip’s pass and its record', async () => {
  const { api, center, open } = yardPrinting({
    gatePass: (id) => pdfNamed(`pass-${id}`),
    tripRecordPdf: (id) => pdfNamed(`record-${id}`),
  });
  const { id } = await api.makeTrip(center);
  await open(`/trips/${id}`);

  await press('Gate pass');
  await expectShared(`pass-${id}`);
  await press('Trip record');
  await expectShared(`record-${id}`);
});

it('shares a billed trip’s record without its billing', async () => {
  const { api, center, open } = yardPrinting({
    tripRecordPdf: (_, options) => pdfNamed(`billing-${options?.billing}`),
  });
  await open(`/trips/${(await api.makeTrip(center, { status: 'billed' })).id}`);
  await press('Carrier’s copy');
  await expectShared('billing-false');
});

it('offers a departed trip no pass, and says when its record cannot be fetched', async () => {
  const { api, center, open } = yardPrinting({
    tripRecordPdf: () => Promise.reject(new Unreachable()),
  });
  await open(`/trips/${(await api.makeTrip(center, { status: 'departed' })).id}`);

  await press('Trip record');
  await screen.findByText(/Printing is online only/);
  expect(screen.queryByRole('button', { name: 'Gate pass' })).toBeNull();
});

it('shares the passes of the chosen day, after saying that another has none', async () => {
  const { open } = yardPrinting({
    gatePasses: (_, day) =>
      day === '2020-02-05'
        ? pdfNamed(day)
        : Promise.reject(new Refusal('not_found', 'No open trip')),
  });
  await open('/trips');
  await press('Print gate passes');
  await press('Get passes');
  await screen.findByText('No open trip');

  await choose('Loading day', '2020-02-05T12:00:00.000Z');
  expect(screen.queryByText('No open trip')).toBeNull();
  await press('Get passes');
  await expectShared('2020-02-05');
  await waitFor(() => expect(screen.queryByText('Get passes')).toBeNull());
});
