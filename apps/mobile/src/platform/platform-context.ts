import { createContext, use } from 'react';
import { deviceServices } from './device-services';
import type { PlatformServices } from './platform-services';

/** @public Tests provide their own services through it. */
export const PlatformContext = createContext(deviceServices);

export function usePlatform(): PlatformServices {
  return use(PlatformContext);
}
