import { createContext, use } from 'react';
import { deviceServices } from './device-services';
import type { PlatformServices } from './platform-services';

export const PlatformContext = createContext(deviceServices);

export function usePlatform(): PlatformServices {
  return use(PlatformContext);
}
