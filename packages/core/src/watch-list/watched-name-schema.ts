import { z } from 'zod';
import { nameSchema } from '../names/name-schema';

export const watchedNameSchema = z.object({ name: nameSchema });

export const MAX_WATCHED_NAME_COUNT = 500;
