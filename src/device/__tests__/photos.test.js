import { screen } from "@testing-library/react-native";
import * as ImagePicker from "expo-image-picker";
import { launchWith, relaunch, tap } from "../../../test/app";
import { baseRecipe } from "../../../test/recipes";
import { disk } from "../../../test/standIns/fileSystem";
import { ImageManipulator, resize, saveAsync } from "../../../test/standIns/imageManipulator";
import { PICKED, picker } from "../../../test/standIns/imagePicker";
import { sqlite } from "../../../test/standIns/sqlite";
import { deletePhoto, photoDataUri, photoUri, storePhoto } from "../photoFiles";
import { CameraDeniedError, interruptedPhoto, pickPhoto } from "../photoPicker";

const failure = (code) => Object.assign(new Error(code), { code });

describe("picking", () => {
  test("the camera asks permission, and its photo is re-encoded as a JPEG", async () => {
    expect(await pickPhoto("camera")).toBe("file:///cache/rendered.jpg");
    expect(ImagePicker.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: ["images"] });
    expect(ImageManipulator.manipulate).toHaveBeenCalledWith("file:///cache/picked.heic");
    expect(saveAsync).toHaveBeenCalledWith({ format: "jpeg", compress: 0.8 });
  });

  test("the gallery needs no permission", async () => {
    picker.isCameraAllowed = false;
    expect(await pickPhoto("gallery")).toBe("file:///cache/rendered.jpg");
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({ mediaTypes: ["images"] });
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  test("a refused camera is not opened", async () => {
    picker.isCameraAllowed = false;
    await expect(pickPhoto("camera")).rejects.toThrow(CameraDeniedError);
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test("refusing the storage that old Android's camera needs is a denial too", async () => {
    ImagePicker.launchCameraAsync.mockRejectedValueOnce(failure("ERR_USER_REJECTED_PERMISSIONS"));
    await expect(pickPhoto("camera")).rejects.toThrow(CameraDeniedError);
  });

  test("any other camera failure is passed on", async () => {
    ImagePicker.launchCameraAsync.mockRejectedValueOnce(failure("ERR_FAILED_TO_PICK_MEDIA"));
    await expect(pickPhoto("camera")).rejects.toThrow("ERR_FAILED_TO_PICK_MEDIA");
  });

  test.each(["camera", "gallery"])("cancelling the %s gives no photo", async (source) => {
    picker.result = { canceled: true, assets: null };
    expect(await pickPhoto(source)).toBeNull();
  });

  test.each([
    [4000, 3000, [[{ width: 1600 }]]],
    [3000, 4000, [[{ height: 1600 }]]],
    [1600, 1200, []],
    [640, 480, []],
  ])("a photo of %i by %i is resized with %j, and re-encoded", async (width, height, calls) => {
    picker.result = { canceled: false, assets: [{ ...PICKED.assets[0], width, height }] };
    await pickPhoto("gallery");
    expect(resize.mock.calls).toEqual(calls);
    expect(saveAsync).toHaveBeenCalledTimes(1);
  });
});

describe("a pick that Android interrupted", () => {
  test("gives no photo if it ended in an error", async () => {
    picker.pendingResult = { code: "ERR_FAILED_TO_PICK_MEDIA", message: "Failed" };
    expect(await interruptedPhoto()).toBeNull();
  });

  test("is added to its phase on the next launch, and only once", async () => {
    await launchWith(baseRecipe());
    await tap("Base");
    await tap("Open Boil");
    ImagePicker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    await tap("Camera");
    picker.pendingResult = PICKED;
    await relaunch();
    await relaunch();

    expect(disk.photos()).toHaveLength(1);
    expect(sqlite.dump().phaseNotes).toMatchObject([{ phase: "boil" }]);
    await tap("Base");
    await tap("Open Boil");
    expect(screen.getByRole("button", { name: "Boil photo 1" })).toBeOnTheScreen();
  });
});

describe("files", () => {
  async function store(name) {
    disk.files.set("file:///cache/rendered.jpg", "JPEG");
    await storePhoto(name, "file:///cache/rendered.jpg");
  }

  test("stored photos move out of the cache, which the system may empty", async () => {
    await store("mash.jpg");
    await store("boil.jpg");
    expect([...disk.files.keys()]).toEqual([
      "file:///documents/photos/mash.jpg",
      "file:///documents/photos/boil.jpg",
    ]);
    expect(await photoUri("mash.jpg")).toBe("file:///documents/photos/mash.jpg");
    expect(await photoDataUri("mash.jpg")).toBe("data:image/jpeg;base64,SlBFRw==");
  });

  test("a move that fails rejects", async () => {
    disk.isFull = true;
    await expect(store("mash.jpg")).rejects.toThrow("No space is left.");
  });

  test("a deleted photo has no address, and deleting it again is harmless", async () => {
    await store("mash.jpg");
    await deletePhoto("mash.jpg");
    await deletePhoto("mash.jpg");
    expect(await photoUri("mash.jpg")).toBeNull();
  });
});
