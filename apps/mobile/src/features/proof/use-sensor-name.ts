import { useEffect, useState } from 'react';
import { usePlatform } from '@/platform/platform-context';

/** Returns the biometric sensor's name, null without a sensor, or undefined until it is known. */
export function useSensorName(): string | null | undefined {
  const { biometrics } = usePlatform();
  const [sensorName, setSensorName] = useState<string | null>();
  useEffect(() => {
    biometrics.getSensorName().then(setSensorName, () => setSensorName(null));
  }, [biometrics]);
  return sensorName;
}
