import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from './use-api-mutation';

/** Returns a function that copies its text. A clipboard that refuses shows an error. */
export function useCopyText(successMessage: string): (text: string) => void {
  const { clipboard } = usePlatform();
  const { mutate } = useApiMutation({
    mutationFn: (text: string) => clipboard.copyText(text),
    successMessage,
  });
  return mutate;
}
