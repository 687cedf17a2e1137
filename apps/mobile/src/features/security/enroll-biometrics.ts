import { api } from '@/api/client';
import type { Biometrics } from '@/platform/biometrics-types';

export async function enrollBiometrics(biometrics: Biometrics): Promise<void> {
  const { biometricChallenge } = await api.post('/v1/security/biometrics/options');
  await api.put('/v1/security/biometrics', {
    body: await biometrics.createCredential(biometricChallenge),
  });
}
