import { z } from 'zod';

export const registrantChoiceSchema = z.object({ contactId: z.uuid('Choose a contact.') });
