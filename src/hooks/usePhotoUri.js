import { useEffect, useState } from "react";
import { photoUri } from "../device/photoFiles";

/** Undefined while it is looked up, and null if the photo cannot be had. */
export function usePhotoUri(name) {
  const [uri, setUri] = useState();
  useEffect(() => {
    photoUri(name).then(setUri, () => setUri(null));
  }, [name]);
  return uri;
}
