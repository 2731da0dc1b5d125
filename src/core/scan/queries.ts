import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { scanImage, type ScanResult } from '../api/generated';
import { UPLOAD_TIMEOUT_MS } from '../images';
import { useServices } from '../services';

/** A query, not a mutation, so that it resumes on reconnection and a retake cancels it. */
export function useScanQuery(photoUri: string): UseQueryResult<ScanResult> {
  const { imageFiles } = useServices();
  return useQuery({
    queryKey: ['scan', photoUri],
    queryFn: async ({ signal }) => {
      const image = await imageFiles.createUploadPart(photoUri);
      return scanImage({ image }, { signal, timeout: UPLOAD_TIMEOUT_MS });
    },
    staleTime: 'static',
    gcTime: 0,
  });
}
