import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { launchWith, tap, type } from "../../../test/app";
import { baseRecipe } from "../../../test/recipes";

async function leaveAnEdit() {
  await launchWith(baseRecipe());
  await tap("Base");
  await tap("Edit recipe");
  await type("Name", "Renamed");
  await tap("Back");
}

test("a dialog puts away the keyboard, which would cover its buttons", async () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  await leaveAnEdit();
  expect(screen.getByText("Save your changes?")).toBeOnTheScreen();
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test("a dialog's height is limited in points, to nine tenths of a 1,334-point window", async () => {
  await leaveAnEdit();
  expect(screen.getByTestId("modal-surface")).toHaveStyle({ maxHeight: 0.9 * 1334 });
});
