import { z } from 'zod';
import { nameSchema } from '../names/name-schema';

export const watchedNameSchema = z.object({ name: nameSchema });
