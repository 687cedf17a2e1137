import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createTokenClient } from '../../../../../test/support/accounts';
import { createMarketDriver } from '../../../../../test/support/market';
import { startTestServer } from '../../../../../test/support/test-server';

let server;
let market;

beforeAll(async () => {
  server = await startTestServer();
  market = createMarketDriver(server);
});
afterAll(() => server.stop());

const MARKUP = '<script>alert(1)</script><img src=x onerror="alert(2)">';

async function getThread({ seller }, inquiry) {
  return (await seller.get(inquiry.path)).body;
}

async function getPage(url) {
  return (await server.anonymous.get(url)).body;
}

describe('answers to a changed offer', () => {
  const expected = { offerMinor: 40000, status: 'new' };

  test.each(['decline', 'counters', 'checkout-links'])('%s is refused', async (segment) => {
    const listing = await market.listName();
    const inquiry = await market.makeOffer(listing);
    const sendAnswer = (expected) =>
      listing.seller.post(`${inquiry.path}/${segment}`, { amountMinor: 40000, expected });
    await market.submitForm(inquiry.threadUrl, { amount: '2500' });

    const refusal = await sendAnswer(expected);
    expect(refusal).toMatchObject({
      status: 409,
      body: {
        code: 'offer_changed',
        detail: "The buyer now offers $2,500. Your answer wasn't sent.",
      },
    });
    expect(await getThread(listing, inquiry)).toMatchObject({ status: 'new', unread: true });
    expect((await sendAnswer(refusal.body.current)).status).toBeLessThan(300);
  });

  test('a decline does not revoke the checkout of a counter that was just accepted', async () => {
    const listing = await market.listName();
    const inquiry = await market.makeOffer(listing);
    await listing.seller.post(`${inquiry.path}/counters`, { amountMinor: 420000 });
    await market.submitForm(`${inquiry.threadUrl}/accept`, { amountMinor: 420000 });
    const { body } = await listing.seller.post(`${inquiry.path}/decline`, {
      expected: { ...expected, status: 'countered' },
    });
    expect(body.current).toEqual({ ...expected, status: 'checkout_sent' });
    expect((await getThread(listing, inquiry)).checkoutLink.amountMinor).toBe(420000);
  });

  test.each([
    ['decline', ['declined', 'new', 'declined'], []],
    ['counter_with_asking_price', ['countered', 'new', 'new'], ['asking_price_met']],
  ])('the batch action %s answers the other offers', async (action, statuses, otherCodes) => {
    const listing = await market.listName();
    const inquiries = [];
    for (const offerMinor of [40000, 40000, 480000]) {
      const inquiry = await market.makeOffer(listing, { offerMinor });
      inquiries.push({ ...inquiry, expected: { ...expected, offerMinor } });
    }
    await market.submitForm(inquiries[1].threadUrl, { amount: '2500' });
    const foreignInquiry = { ...(await market.makeOffer(await market.listName())), expected };

    const items = [...inquiries, inquiries[0], foreignInquiry];
    const { body } = await listing.seller.post('/v1/inquiries/batch', { action, items });
    expect(body.failures.map(({ code }) => code).sort()).toEqual([
      ...otherCodes,
      'not_found',
      'offer_changed',
    ]);
    expect(body.failures.filter(({ current }) => current)).toMatchObject([
      { id: inquiries[1].id, current: { offerMinor: 250000, status: 'new' } },
    ]);
    const threads = await Promise.all(inquiries.map((inquiry) => getThread(listing, inquiry)));
    expect(threads.map(({ status }) => status)).toEqual(statuses);
  });
});

test('a batch marks as read and replies, and counters only after recent authentication', async () => {
  const listing = await market.listName();
  const inquiry = await market.makeOffer(listing);
  const seller = createTokenClient(server, listing.seller.accessToken);
  await server.advanceClock({ minutes: 16 });
  const items = [{ id: inquiry.id, expected: { offerMinor: 40000, status: 'new' } }];
  const sendBatch = async (action, message) =>
    (await seller.post('/v1/inquiries/batch', { action, items, message })).body;

  expect((await sendBatch('counter_with_asking_price')).code).toBe('reauthentication_required');
  expect(await sendBatch('mark_read')).toEqual({ succeededIds: [inquiry.id], failures: [] });
  expect(await getThread(listing, inquiry)).toMatchObject({ status: 'new', unread: false });
  expect((await sendBatch('reply', ' ')).code).toBe('validation_failed');
  await sendBatch('reply', 'It is.');
  expect((await getThread(listing, inquiry)).messages.at(-1).body).toBe('It is.');
});

describe('negotiation', () => {
  test('moves through the statuses and mails the buyer without the seller address', async () => {
    const listing = await market.listName();
    const { seller } = listing;
    const inquiry = await market.makeOffer(listing);
    const statuses = [];
    const recordStatus = async () => statuses.push((await getThread(listing, inquiry)).status);

    await recordStatus();
    expect((await seller.get('/v1/inquiries/unread-count')).body).toEqual({ unreadCount: 1 });
    await seller.post(`${inquiry.path}/messages`, { message: 'It is.' });
    await recordStatus();
    expect((await seller.get('/v1/inquiries/unread-count')).body).toEqual({ unreadCount: 0 });
    await seller.post(`${inquiry.path}/decline`, {});
    await recordStatus();
    await market.submitForm(inquiry.threadUrl, { amount: '$2,500' });
    await recordStatus();
    await seller.post(`${inquiry.path}/counters`, { amountMinor: 420000 });
    await recordStatus();
    await market.submitForm(`${inquiry.threadUrl}/accept`, { amountMinor: 420000 });
    await recordStatus();
    await server.advanceClock({ days: 7 });
    await recordStatus();
    await market.submitForm(inquiry.threadUrl, { message: 'Sorry, I was away.' });
    await recordStatus();

    expect(statuses).toEqual([
      'new',
      'replied',
      'declined',
      'new',
      'countered',
      'checkout_sent',
      'expired',
      'new',
    ]);
    expect((await seller.get('/v1/inquiries?status=new')).body.items).toMatchObject([
      { offerMinor: 250000, unread: true, preview: 'Sorry, I was away.' },
    ]);
    expect((await seller.get('/v1/inquiries?status=paid')).body.totalCount).toBe(0);
    const mail = await market.listMail(inquiry.email);
    expect(mail).toHaveLength(5);
    expect(JSON.stringify(mail) + (await getPage(inquiry.threadUrl))).not.toContain(seller.email);
  });

  test.each([
    ['a counter', 'post', '/counters', { amountMinor: 60000 }],
    ['a decline', 'post', '/decline', {}],
    ['a new link', 'post', '/checkout-links', { amountMinor: 60000 }],
    ['a revocation', 'delete', '/checkout-links/open', undefined],
  ])('%s revokes the earlier link', async (_, method, suffix, body) => {
    const listing = await market.listName();
    const { path, link } = await market.sendCheckout(listing);
    await listing.seller[method](path + suffix, body);
    expect(await market.submitForm(link.url)).toMatchObject({
      status: 409,
      body: expect.stringContaining('no longer valid'),
    });
  });

  test('a replaced or expired counter cannot be accepted', async () => {
    const listing = await market.listName();
    const { path, threadUrl } = await market.makeOffer(listing);
    await listing.seller.post(`${path}/counters`, { amountMinor: 100000 });
    await listing.seller.post(`${path}/counters`, { amountMinor: 200000 });
    expect((await market.submitForm(`${threadUrl}/accept`, { amountMinor: 100000 })).status).toBe(
      409,
    );
    await server.advanceClock({ days: 7 });
    expect(await getPage(threadUrl)).toContain('price expired on');
    expect((await market.submitForm(`${threadUrl}/accept`, { amountMinor: 200000 })).status).toBe(
      409,
    );
  });

  test('rules counter and accept without revealing the floor price', async () => {
    const listing = await market.listName({
      floorPriceMinor: 313700,
      autoAccept: true,
      autoCounterMinor: 420000,
    });
    const inquiry = await market.makeOffer(listing, { offerMinor: 313699 });
    expect((await getThread(listing, inquiry)).messages.at(-1)).toMatchObject({
      kind: 'counter',
      priceMinor: 420000,
      automatic: true,
    });
    await market.submitForm(inquiry.threadUrl, { amount: '3500' });
    expect((await getThread(listing, inquiry)).checkoutLink.amountMinor).toBe(350000);

    const buyer = await server.createAccount();
    const visibleText = JSON.stringify([
      await getPage(inquiry.threadUrl),
      await getPage(`/market/${listing.name}/buy`),
      await market.listMail(inquiry.email),
      (await buyer.get('/v1/market')).body,
      (await buyer.get(`/v1/market/${listing.name}`)).body,
    ]);
    expect(visibleText).not.toMatch(/\b313700\b|3,137|floorPrice|automatic/);
  });

  test('a thread lists the other offers, and belongs to its seller only', async () => {
    const listing = await market.listName();
    const earlier = await market.makeOffer(listing, { offerMinor: 12300 });
    const inquiry = await market.sendCheckout(listing);
    expect((await getThread(listing, inquiry)).otherOffers).toMatchObject([
      { id: earlier.id, offerMinor: 12300 },
    ]);

    const otherAccount = await server.createAccount();
    const responses = await Promise.all([
      otherAccount.get(inquiry.path),
      otherAccount.get(`${inquiry.path}/checkout-links/open`),
      otherAccount.post(`${inquiry.path}/checkout-links`, { amountMinor: 100 }),
      otherAccount.post(`${inquiry.path}/messages`, { message: 'Hello' }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  test('saves, lists and deletes replies', async () => {
    const seller = await server.createAccount();
    const { body: reply } = await seller.post('/v1/saved-replies', {
      title: 'Firm',
      body: 'The price is firm.',
    });
    expect((await seller.get('/v1/saved-replies')).body.items).toEqual([reply]);
    await seller.delete(`/v1/saved-replies/${reply.id}`);
    expect((await seller.get('/v1/saved-replies')).body.items).toEqual([]);
  });
});

describe('offer form', () => {
  test('shows each refusal beside its field and keeps the typed text', async () => {
    const { name } = await market.listName();
    const fields = { amount: '99', email: 'a@example.com', message: 'For our shop' };
    const { status, body } = await market.submitForm(`/market/${name}/offer`, fields);
    expect(status).toBe(400);
    expect(body).toMatch(/id="amount-error"[^>]*>The minimum offer is \$100\./);
    expect(body).toContain('For our shop</textarea>');
  });

  test('refuses offers for a fixed price, and discards a filled honeypot', async () => {
    const { name, seller } = await market.listName({ minOfferMinor: undefined });
    const fields = { amount: '500', email: 'a@example.com' };
    expect((await market.submitForm(`/market/${name}/offer`, fields)).status).toBe(409);
    expect(
      (await market.submitForm(`/market/${name}/offer`, { ...fields, website: 'x' })).status,
    ).toBe(303);
    expect((await seller.get('/v1/inquiries')).body.totalCount).toBe(0);
  });

  test('limits mail to a third party, who can turn it off', async () => {
    const listing = await market.listName();
    const email = 'third.party@example.com';
    const inquiry = await market.makeOffer(listing, { email, message: 'Visit spam.example' });
    await market.submitForm(`${inquiry.threadUrl}/unsubscribe`);
    await listing.seller.post(`${inquiry.path}/messages`, { message: 'Visit spam.example' });
    expect(JSON.stringify(await market.listMail(email))).not.toContain('spam.example');

    const statuses = [];
    for (const tag of 'abcde') {
      const fields = { amount: '500', email: `thirdparty+${tag}@example.com` };
      statuses.push((await market.submitForm(`/market/${listing.name}/offer`, fields)).status);
    }
    expect(statuses).toEqual([303, 303, 303, 303, 429]);
  });

  test('limits one client, and sends the seller one digest', async () => {
    const { name, seller } = await market.listName();
    const responses = await Promise.all(
      Array.from({ length: 27 }, (_, index) =>
        server.anonymous.post(`/v1/market/${name}/offers`, {
          email: `flood${index}@example.com`,
          offerMinor: 20000,
        }),
      ),
    );
    expect(responses.filter(({ body }) => body.code === 'rate_limited')).toHaveLength(2);
    await server.advanceClock({ minutes: 1 });
    expect(await market.listMail(seller.email, /offer/i)).toHaveLength(1);
  });
});

describe('inbound mail', () => {
  let listing;
  let inquiry;
  let sentMail;

  beforeAll(async () => {
    listing = await market.listName();
    inquiry = await market.makeOffer(listing);
    [sentMail] = await market.listMail(inquiry.email);
  });

  test('adds a reply once, without the quotation or the private link', async () => {
    const quotation = sentMail.text.replace(/^/gm, '> ');
    const text = `Wir zahlen 3.800 €.\n\nOn 5 Jan 2027, Domain Manager <${sentMail.replyTo}> wrote:\n${quotation}`;
    await market.sendInboundMail({ to: sentMail.replyTo.toUpperCase(), text });
    await market.sendInboundMail({ to: sentMail.replyTo, text });

    const { messages } = await getThread(listing, inquiry);
    expect(messages.slice(1)).toMatchObject([{ from: 'buyer', body: 'Wir zahlen 3.800 €.' }]);
    expect(messages[1].mailText).toContain('> We sent your offer');
    expect(messages[1].mailText).not.toContain(inquiry.threadUrl.split('/').at(-1));
    expect(messages[1].mailText).not.toContain(sentMail.replyTo);
  });

  test('reads HTML mail as text, and ignores an out-of-office reply', async () => {
    await market.sendInboundMail({ to: sentMail.replyTo, html: '<p>Deal <b>today</b>?</p>' });
    await market.sendInboundMail({
      to: sentMail.replyTo,
      text: 'I am away.',
      headers: { 'Auto-Submitted': 'auto-replied' },
    });
    expect((await getThread(listing, inquiry)).messages.at(-1).body).toBe('Deal today?');
  });

  test('keeps the whole text when the reply parser times out', async () => {
    const text = '1234 from <'.repeat(800);
    await market.sendInboundMail({ to: sentMail.replyTo, text });
    expect((await getThread(listing, inquiry)).messages.at(-1).body).toBe(text);
  });

  test.each([
    ['another recipient', { to: 'someone@example.com', text: 'Hello' }, 550],
    ['an unknown token', { to: `reply+${'0'.repeat(32)}@localhost`, text: 'Hello' }, 550],
    ['text past the limit', { text: 'word\n'.repeat(2100) }, 550],
    [
      'mail past the limit',
      { text: 'Hello', attachments: [{ content: Buffer.alloc(2 ** 21) }] },
      552,
    ],
  ])('refuses %s', async (_, message, responseCode) => {
    await expect(
      market.sendInboundMail({ to: sentMail.replyTo, ...message }),
    ).rejects.toMatchObject({ responseCode });
  });
});

test('markup and formulas stay text in pages, mail and CSV', async () => {
  const listing = await market.listName({ headline: MARKUP });
  const { seller, name } = listing;
  const inquiry = await market.sendCheckout(listing, 50000, {
    email: '-2+3+cmd@example.com',
    message: MARKUP,
  });
  await seller.post(`${inquiry.path}/messages`, { message: MARKUP });
  await server.advanceClock({ minutes: 1 });
  const documents = [
    await getPage(`/market/${name}`),
    await getPage(inquiry.threadUrl),
    (
      await market.submitForm(`/market/${name}/offer`, {
        amount: MARKUP,
        email: `">${MARKUP}`,
        message: `</textarea>${MARKUP}`,
      })
    ).body,
    (await market.listMail(inquiry.email, /replied/))[0].html,
    (await market.listMail(seller.email, /^Offer/))[0].html,
  ];
  for (const html of documents) {
    expect(html).toContain('&lt;script&gt;alert(1)');
    expect(html).not.toMatch(/<script>|<img/);
  }

  await market.payLink(inquiry.link);
  expect((await seller.get('/v1/exports/sales.csv')).body).toContain(
    `"'-2+3+cmd@example.com",USD,500.00,25.00,475.00`,
  );
});
