import type { UseMutationResult } from '@tanstack/react-query';
import { usePlatform } from '@/platform/platform-context';
import { useApiMutation } from '@/query/use-api-mutation';

/** Reading the response as text would drop its byte order mark. */
const REQUEST_OPTIONS = { parseAs: 'arrayBuffer', timeoutMs: 120_000 } as const;

/** Saves a CSV response as a download in a browser, or through the share sheet on a phone. */
export function useCsvExport(
  fileName: string,
  fetchCsv: (options: typeof REQUEST_OPTIONS) => Promise<ArrayBuffer>,
): UseMutationResult<void, Error, void> {
  const { files } = usePlatform();
  return useApiMutation({
    async mutationFn() {
      const content = new Uint8Array(await fetchCsv(REQUEST_OPTIONS));
      await files.saveFile({ name: fileName, mimeType: 'text/csv', content });
    },
  });
}
