import { useIsMutating, useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { useAccountServices } from '../context/AccountProvider';
import { usePickImage } from './usePhotos';

const MUTATION_KEY = ['logoImport'];

/** A mutation that opens the gallery and, unless canceled, passes the stored logo to `onImported`. */
export const useLogoImport = onImported => {
  const { photoService } = useAccountServices();
  const pickImage = usePickImage();
  return useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async () => {
      Keyboard.dismiss();
      const image = await pickImage();
      if (image) {
        onImported(await photoService.importLogo(image.uri));
      }
    },
  });
};

/** While this is true, saving the shop would leave out the picked logo. */
export const useIsImportingLogo = () =>
  useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
