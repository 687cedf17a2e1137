import { addHours, subHours } from 'date-fns';
import type { Context } from '@domain-manager/server/infrastructure/context';
import type { Transaction } from '@domain-manager/server/infrastructure/database/database';
import { addBuyerMessage, addOffer } from '@domain-manager/server/modules/inquiries/buyer-actions';
import { createInquiry } from '@domain-manager/server/modules/inquiries/create-inquiry';
import { expireDueLinks } from '@domain-manager/server/modules/inquiries/expire-inquiries';
import { getInquiry, type Inquiry } from '@domain-manager/server/modules/inquiries/inquiry-rows';
import type { Listing } from '@domain-manager/server/modules/inquiries/listing-rows';
import { setInquiryUnread } from '@domain-manager/server/modules/inquiries/read-state';
import {
  declineOffer,
  sendCheckout,
  sendCounter,
  sendReply,
} from '@domain-manager/server/modules/inquiries/seller-responses';
import { getContextAt, runWithoutNotifications } from './past-events';

/** `percent` is the step's amount as a share of the asking price. */
export type Step = [
  action: 'offer' | 'message' | 'reply' | 'counter' | 'checkout' | 'decline',
  text: string,
  percent?: number,
];

const STEP_INTERVAL_HOURS = 19;

const OPEN_CONVERSATIONS: { email: string; ageHours: number; steps: Step[] }[] = [
  {
    email: 'studio@example.com',
    ageHours: 1,
    steps: [
      ['offer', 'We would like this name for a new garden studio.', 52],
      ['counter', 'Thanks. I can come down a little and hand it over this week.', 88],
      ['offer', 'That is our limit. We can pay today.', 79],
    ],
  },
  {
    email: 'priya@northloop.example',
    ageHours: 4,
    steps: [['offer', 'We launch in March and this is our first choice.', 60]],
  },
  { email: 'tomas.berg@example.org', ageHours: 21, steps: [['offer', '', 35]] },
  {
    email: 'hello@oakline.example',
    ageHours: 30,
    steps: [
      ['offer', 'Would you take this for a quick sale?', 80],
      ['checkout', 'Yes, that works. Here is the link.', 80],
    ],
  },
  {
    email: 'ines@example.net',
    ageHours: 52,
    steps: [
      ['offer', 'Has the name been used for a website before?', 50],
      ['reply', 'Never. It has only shown the sale page since I registered it.'],
      ['message', 'Good to know. I will talk to my partner and come back to you.'],
    ],
  },
  {
    email: 'legal@brightfield.example',
    ageHours: 95,
    steps: [
      ['offer', 'How soon after payment would we have the name?', 70],
      ['reply', 'At once. You get a link that puts it into your account.'],
    ],
  },
  {
    email: 'max@example.com',
    ageHours: 200,
    steps: [
      ['offer', 'It is for a student project.', 25],
      ['decline', 'Thank you, but that is too far from the price. Good luck with the project.'],
    ],
  },
  {
    email: 'founders@tidewell.example',
    ageHours: 400,
    steps: [
      ['offer', 'Ready to buy.', 85],
      ['checkout', '', 85],
    ],
  },
];

/** Rounds to a multiple of 50.00. */
export function calculateStepAmount({ priceMinor }: Listing, percent: number): number {
  return Math.round(((priceMinor ?? 0) * percent) / 100 / 5000) * 5000;
}

/** Applies `steps` so that the last one happens at `endsAt`. */
export async function seedConversation(
  context: Context,
  transaction: Transaction,
  listing: Listing,
  { email, steps, endsAt }: { email: string; steps: Step[]; endsAt: Date },
): Promise<Inquiry> {
  const startsAt = subHours(endsAt, (steps.length - 1) * STEP_INTERVAL_HOURS);
  let inquiry = await createInquiry(getContextAt(context, startsAt), transaction, listing, {
    kind: 'offer',
    buyerEmail: email,
    offerMinor: calculateStepAmount(listing, 100),
  });
  for (const [index, [action, message, percent = 100]] of steps.entries()) {
    const amountMinor = calculateStepAmount(listing, percent);
    const scope = [
      getContextAt(context, addHours(startsAt, index * STEP_INTERVAL_HOURS)),
      transaction,
      inquiry,
    ] as const;
    await {
      offer: () => addOffer(...scope, { offerMinor: amountMinor, message }),
      message: () => addBuyerMessage(...scope, { body: message }),
      reply: () => sendReply(...scope, { message }),
      counter: () => sendCounter(...scope, { amountMinor, message }),
      checkout: () => sendCheckout(...scope, { amountMinor, message }),
      decline: () => declineOffer(...scope, { message }),
    }[action]();
    await setInquiryUnread(
      transaction,
      await getInquiry(transaction, inquiry.id),
      action === 'offer' || action === 'message',
    );
    inquiry = await getInquiry(transaction, inquiry.id);
  }
  return inquiry;
}

export async function seedDemoInquiries(
  context: Context,
  userId: string,
  listings: Listing[],
): Promise<void> {
  await runWithoutNotifications(context, async (transaction) => {
    for (const [index, { ageHours, ...conversation }] of OPEN_CONVERSATIONS.entries()) {
      // The last two conversations become earlier offers on the first two names.
      const listing = listings[index % (OPEN_CONVERSATIONS.length - 2)];
      const endsAt = subHours(context.clock.now(), ageHours);
      if (listing)
        await seedConversation(context, transaction, listing, { ...conversation, endsAt });
    }
    await transaction
      .insertInto('savedReplies')
      .values([
        {
          userId,
          title: 'Price is firm',
          body: 'Thank you for your offer. The price on this name is firm.',
        },
        {
          userId,
          title: 'How delivery works',
          body: 'As soon as you pay, you get a link that puts the name into your account.',
        },
      ])
      .execute();
  });
  await expireDueLinks(getContextAt(context, subHours(context.clock.now(), 230)));
}
