import { useState } from "react";
import { Text, View } from "react-native";
import { ActionButton, AddButton } from "../../components/Buttons";
import { Results } from "../../components/Facts";
import { Notice } from "../../components/Notices";
import { Page, Section } from "../../components/Page";
import { Touchable } from "../../components/Touchable";
import { useUnits } from "../../context/settings";
import { batchFigures } from "../../domain/batch";
import { isTargetReached } from "../../domain/fermentation";
import { statText } from "../../domain/styleFit";
import { quantityText } from "../../domain/units";
import { useOpenPhase } from "../../hooks/useOpenPhase";
import { useJournal } from "../../hooks/useRecipes";
import { layout, type } from "../../theme";
import { dateTimeText } from "../../utils/dates";
import { KitHelp } from "../common/KitHelp";
import { PhaseNotes } from "../common/PhaseNotes";
import { withRecipe } from "../common/withRecipe";
import { FermentationChart } from "./FermentationChart";

const FIRST_SHOWN = 10;
const MORE_SHOWN = 50;

function ReadingList({ readings, units, onOpen }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <View>
      {readings
        .slice(-shown)
        .reverse()
        .map(({ id, takenAt, sg, tempC }) => (
          <Touchable key={id} onPress={() => onOpen(id)} style={[layout.ruled, layout.row]}>
            <Text style={[type.hint, layout.fill]}>{dateTimeText(takenAt)}</Text>
            <Text style={[type.label, type.figures]}>{statText("fg", sg)}</Text>
            <Text style={[type.body, type.figures]}>
              {quantityText(tempC, "temperature", units)}
            </Text>
          </Touchable>
        ))}
      {readings.length > shown && (
        <ActionButton
          mode="text"
          label={`Show earlier (${readings.length - shown})`}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </View>
  );
}

export const FermentationScreen = withRecipe(function Fermentation({ recipe, navigation }) {
  const units = useUnits();
  const { readings } = useJournal(recipe.id);
  const openPhase = useOpenPhase(recipe.id);
  const { og, predictedFg } = batchFigures(recipe);
  const openReading = (readingId) =>
    navigation.navigate("Reading", { recipeId: recipe.id, readingId });

  return (
    <Page
      title="Fermentation log"
      subtitle={recipe.name}
      floating={<AddButton label="Add reading" onPress={() => openReading()} />}
    >
      {isTargetReached(readings, predictedFg) && (
        <Notice
          tone="good"
          title="Target FG reached"
          text="Before bottling, confirm it with the same reading two or three days apart."
        />
      )}
      <KitHelp recipe={recipe} phase="fermentation" />
      <Results
        facts={[
          ["OG", statText("og", og)],
          ["Target FG", statText("fg", predictedFg)],
        ]}
      />
      <Notice text={predictedFg === null && "Add a yeast to the recipe to get a target FG."} />
      {readings.length === 0 ? (
        <Text style={type.hint}>No readings yet. Tap + to add a gravity and temperature.</Text>
      ) : (
        <>
          <FermentationChart readings={readings} targetFg={predictedFg} units={units} />
          <Section title="Readings">
            <ReadingList readings={readings} units={units} onOpen={openReading} />
          </Section>
        </>
      )}
      <ActionButton
        mode="outlined"
        icon="arrow-forward"
        label="Next: Bottling"
        onPress={() => openPhase("bottling")}
      />
      <PhaseNotes recipeId={recipe.id} phase="fermentation" />
    </Page>
  );
});
