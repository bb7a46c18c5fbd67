// expo-image-manipulator, saving a small stand-in JPEG to the cache.
import { disk, Paths } from "./fileSystem";

export const SaveFormat = { JPEG: "jpeg" };

export const resize = jest.fn();

export const saveAsync = jest.fn(async () => {
  const uri = `${Paths.cache}/rendered.jpg`;
  disk.files.set(uri, "JPEG");
  return { uri };
});

export const ImageManipulator = {
  manipulate: jest.fn(() => ({
    resize,
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  })),
};
