import { useQuery } from '@tanstack/react-query';

import { useAccountServices } from '../context/AccountProvider';
import { useAdapters } from '../context/ServicesProvider';

const getDetectionStatus = ({ isPending, isError, data }) => {
  if (isPending) {
    return 'scanning';
  }
  if (isError) {
    return 'failed';
  }
  return data.length > 0 ? 'found' : 'empty';
};

/**
 * Runs the detector on the stored file of `photo`, so the outlines match the displayed pixels.
 * `status` is 'scanning', 'found', 'empty' or 'failed'. The query is keyed by photo, so a late
 * result for an earlier photo is never returned.
 */
export const useSectionDetection = photo => {
  const { photoService } = useAccountServices();
  const { sectionDetector } = useAdapters();
  const query = useQuery({
    queryKey: ['sectionDetection', photo.id],
    queryFn: async () =>
      sectionDetector.detect(await photoService.getFileUri(photo)),
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    status: getDetectionStatus(query),
    detections: query.data ?? [],
    retryDetection: query.refetch,
  };
};
