import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { ActionButton, IconAction } from "../../components/Buttons";
import { Body, Screen } from "../../components/Page";
import { TitleBar } from "../../components/TitleBar";
import { UnderlinedTabs } from "../../components/UnderlinedTabs";
import { PHASES } from "../../constants/labels";
import { PRODUCTION_TABS } from "../../constants/routes";
import { phaseAfter } from "../../domain/recipe";
import { useOpenPhase } from "../../hooks/useOpenPhase";
import { KitHelp } from "../common/KitHelp";
import { PhaseNotes } from "../common/PhaseNotes";
import { withRecipe } from "../common/withRecipe";
import { FermenterTab } from "./FermenterTab";
import { FilterTab } from "./FilterTab";
import { MashTab } from "./MashTab";
import { PitchingTab } from "./PitchingTab";
import { PreBoilTab } from "./PreBoilTab";
import { RecipeTimer } from "./RecipeTimer";

const Tabs = createBottomTabNavigator();

const CONTENTS = {
  mash: MashTab,
  filter: FilterTab,
  preBoil: PreBoilTab,
  boil: ({ recipe }) => <RecipeTimer recipe={recipe} kind="boil" />,
  fermenter: FermenterTab,
  pitching: PitchingTab,
};

const TAB_OPTIONS = { headerShown: false, tabBarPosition: "top" };

const renderTabBar = ({ state, navigation }) => (
  <UnderlinedTabs
    tabs={PRODUCTION_TABS}
    current={state.routeNames[state.index]}
    onSelect={(phase) => navigation.navigate(phase)}
  />
);

function PhaseTab({ recipe, phase, onEdit }) {
  const openPhase = useOpenPhase(recipe.id);
  const Content = CONTENTS[phase];
  const next = phaseAfter(recipe, phase);
  return (
    <Body>
      <KitHelp recipe={recipe} phase={phase} />
      <Content recipe={recipe} onEdit={onEdit} />
      <ActionButton
        mode="outlined"
        icon="arrow-forward"
        label={`Next: ${PHASES[next]}`}
        onPress={() => openPhase(next)}
      />
      <PhaseNotes recipeId={recipe.id} phase={phase} />
    </Body>
  );
}

export const ProductionScreen = withRecipe(function Production({ recipe, navigation }) {
  const edit = (part) => navigation.navigate("Editor", { recipeId: recipe.id, part });
  return (
    <Screen>
      <TitleBar
        title="Production"
        subtitle={recipe.name}
        actions={<IconAction icon="edit" label="Edit recipe" onPress={() => edit()} />}
      />
      <Tabs.Navigator tabBar={renderTabBar} screenOptions={TAB_OPTIONS} backBehavior="none">
        {Object.keys(PRODUCTION_TABS).map((phase) => (
          <Tabs.Screen key={phase} name={phase} options={{ title: PHASES[phase] }}>
            {() => <PhaseTab recipe={recipe} phase={phase} onEdit={edit} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </Screen>
  );
});
