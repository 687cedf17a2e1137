import { renderScreen } from '@test/app/render-screen';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dnsBulkActions } from './bulk/dns-bulk-actions';
import { DnsTab } from './dns-tab';
import { DsRecordsSection } from './ds-records-section';
import { ForwardingTab } from './forwarding-tab';

const domain = { name: 'slatewren.com' };
const zone = {
  origin: domain.name,
  records: [
    { id: '1', type: 'CNAME', host: 'www', value: 'sites.example.com', ttl: 3600, priority: null },
    { id: '2', type: 'MX', host: '@', value: 'mx.example.com', ttl: 300, priority: 10 },
    {
      id: '3',
      type: 'SRV',
      host: '_sip._tcp',
      value: '5 5060 sip.example.com',
      ttl: 300,
      priority: 1,
    },
  ],
  forwarding: null,
  isServed: true,
  isTransferringIn: false,
  readOnlyReason: null,
};
const renderWithZone = (element, overrides) =>
  renderScreen(element, {
    api: { 'GET /v1/domains/slatewren.com/zone': { ...zone, ...overrides } },
  });

test('the DNS tab edits each part of an SRV record in its own field', async () => {
  await renderWithZone(<DnsTab domain={domain} />);
  expect(await screen.findByText('This name receives mail through 1 MX record.')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('_sip._tcp'));
  expect(screen.getByLabelText('Port')).toHaveDisplayValue('5060');
  fireEvent.changeText(screen.getByLabelText('Port'), '70000');
  fireEvent.changeText(screen.getByLabelText('TTL'), '60');
  fireEvent.press(screen.getByText('Save'));
  expect(await screen.findByText('Enter the port as a number from 0 to 65535.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a TTL from 300 to 86400 seconds.')).toBeOnTheScreen();
});

test('the Forwarding tab shows what it replaces and that the nameservers point elsewhere', async () => {
  await renderWithZone(<ForwardingTab domain={domain} />, { isServed: false });
  expect(await screen.findByText('The nameservers point elsewhere')).toBeOnTheScreen();
  expect(screen.getByText('sites.example.com')).toBeOnTheScreen();
  expect(screen.queryByText('mx.example.com')).toBeNull();
});

test('DS records are listed', async () => {
  const records = [{ keyTag: 2371, algorithm: 13, digestType: 2, digest: 'AB' }];
  await renderScreen(<DsRecordsSection domain={domain} />, {
    api: { 'GET /v1/domains/slatewren.com/ds-records': { records, unavailableReason: null } },
  });
  expect(await screen.findByText('Key tag 2371, algorithm 13')).toBeOnTheScreen();
});

test('the bulk form unquotes pasted text and replaces TXT records of the same policy', async () => {
  const { Form } = dnsBulkActions.find(({ name }) => name === 'replace_dns_record');
  const record = { type: 'TXT', host: '@', value: '', ttl: 3600 };
  const onSubmit = jest.fn();
  await renderScreen(<Form initialParams={{ record }} onSubmit={onSubmit} />);
  fireEvent.changeText(screen.getByLabelText('Text'), '"v=spf1 " "-all"');
  fireEvent.press(screen.getByText('Review changes'));
  await waitFor(() => expect(onSubmit).toHaveBeenCalled());
  expect(onSubmit.mock.calls[0][0]).toEqual({
    record: { ...record, value: 'v=spf1 -all' },
    valuePrefix: 'v=spf1',
  });
});
