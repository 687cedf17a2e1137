import type { ServerModule } from '../../infrastructure/server-module';
import { accountSettings } from './settings';

export const accountsModule: ServerModule = { settings: [accountSettings] };
