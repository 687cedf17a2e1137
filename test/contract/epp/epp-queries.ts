import { getWholesaleCosts } from '../wholesale-costs';
import { formatFields, refuseIf, selectAll, selectTexts } from './epp-frames';
import { getDomain } from './epp-state';

const MAX_CHECK_NAME_COUNT = 5;

function formatFees(name, feeCommands) {
  const commands = feeCommands.map((command) => {
    const [years = 1] = selectTexts(command, 'period');
    const commandName = command.getAttribute('name');
    return `<f:command name="${commandName}"><f:period unit="y">${years}</f:period>
      <f:fee>${getWholesaleCosts(name, years)[commandName].toFixed(2)}</f:fee></f:command>`;
  });
  const feeClass = getWholesaleCosts(name).premium ? 'premium' : 'standard';
  return `<f:cd>${formatFields('f', { objID: name, class: feeClass })}${commands.join('')}</f:cd>`;
}

export const queryHandlers = {
  'domain:check'({ state, command, extension }) {
    const names = selectTexts(command, 'name');
    refuseIf(names.length > MAX_CHECK_NAME_COUNT, 2306, 'Too many names');
    refuseIf(
      names.some((name) => name.startsWith('xn--')),
      2306,
      'No IDN table',
    );
    const results = names.map(
      (name) => `<d:cd><d:name avail="${!state.domains.has(name)}">${name}</d:name></d:cd>`,
    );
    const fees = names.map((name) => formatFees(name, selectAll(extension, 'command')));
    return {
      data: `<d:chkData>${results.reverse().join('')}</d:chkData>`,
      extension: extension && `<f:chkData><f:currency>USD</f:currency>${fees.join('')}</f:chkData>`,
    };
  },
  'domain:info'({ state, name }) {
    const domain = getDomain(state, name);
    const isTransferring = domain.transfer?.trStatus === 'pending';
    const statuses = [...domain.statuses, ...(isTransferring ? ['pendingTransfer'] : [])];
    const hosts = domain.nameservers.map((host) =>
      formatFields('d', { hostObj: host.toUpperCase() }),
    );
    const dsRecords = domain.dsRecords.map(
      (record) => `<s:dsData>${formatFields('s', record)}</s:dsData>`,
    );
    return {
      data: [
        `<d:infData>${formatFields('d', { name, roid: 'D1-TEST' })}`,
        ...(statuses.length > 0 ? statuses : ['ok']).map((status) => `<d:status s="${status}"/>`),
        formatFields('d', { registrant: domain.registrant }),
        ...domain.contacts.map((link) =>
          link.replace(/(.*) (.*)/, '<d:contact type="$1">$2</d:contact>'),
        ),
        hosts.length > 0 ? `<d:ns>${hosts.join('')}</d:ns>` : '',
        formatFields('d', {
          clID: domain.sponsor,
          crDate: domain.registeredAt,
          exDate: domain.expiresAt,
          trDate: domain.transferredAt,
        }),
        // RFC 9154: an empty element says that a code is set.
        domain.authCode ? '<d:authInfo><d:pw/></d:authInfo>' : '',
        '</d:infData>',
      ].join(''),
      extension: [
        domain.rgpStatus ? `<r:infData><r:rgpStatus s="${domain.rgpStatus}"/></r:infData>` : '',
        dsRecords.length > 0 ? `<s:infData>${dsRecords.join('')}</s:infData>` : '',
      ].join(''),
    };
  },
  'host:check': ({ state, name }) => ({
    data: `<h:chkData><h:cd><h:name avail="${state.hosts.has(name) ? 0 : 1}">${name}</h:name></h:cd></h:chkData>`,
  }),
  poll({ state: { messages }, command }) {
    if (command.getAttribute('op') === 'ack') {
      refuseIf(messages[0]?.id !== command.getAttribute('msgID'), 2303);
      messages.shift();
      return {};
    }
    if (messages.length === 0) return { resultCode: 1300 };
    const fields = formatFields('e', { qDate: new Date(), msg: 'Status changed.' });
    const queue = `<e:msgQ count="${messages.length}" id="${messages[0].id}">${fields}</e:msgQ>`;
    return { resultCode: 1301, queue, data: messages[0].data };
  },
};
