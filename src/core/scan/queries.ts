import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getAircraft, scanImage, type AircraftDetail, type ScanResult } from '../api/generated';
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

/** A mutation, so that it fails at once while offline and reports nothing after unmounting. */
export function useTailNumberLookupMutation(): UseMutationResult<AircraftDetail, Error, string> {
  return useMutation({ mutationFn: (tailNumber) => getAircraft(tailNumber) });
}
