import { useEffect, useState } from 'react';

import { useShop } from '../useShop';

/** The address of a photo that is kept on this phone. */
export function usePhotoFile(id: string | undefined) {
  const { photoFiles } = useShop();
  const [file, setFile] = useState<{ id: string; address: string | null }>();

  useEffect(() => {
    if (!id) return;
    let wanted = true;
    // Without the file its tile stays blank, and its upload names the cause.
    photoFiles.address(id).then(
      (address) => wanted && setFile({ id, address }),
      () => undefined,
    );
    return () => {
      wanted = false;
    };
  }, [id, photoFiles]);

  return file && file.id === id ? file.address : null;
}
