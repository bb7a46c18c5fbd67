import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { Vibration } from "react-native";
import { once } from "../utils/objects";

const player = once(() => createAudioPlayer(require("../../assets/chime.wav")));

/** The sound of an in-app alert. Like a kitchen timer, it ignores the silent switch. */
export async function playChime() {
  Vibration.vibrate([0, 400, 200, 400]);
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "duckOthers" });
  await player().seekTo(0);
  player().play();
}
