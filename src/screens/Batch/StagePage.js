import { useNavigation } from "@react-navigation/native";
import { Page } from "../../components/Page";
import { PHASES } from "../../constants/labels";
import { useFormSave } from "../../hooks/useFormSave";
import { KitHelp } from "../common/KitHelp";
import { PhaseNotes } from "../common/PhaseNotes";
import { SaveFooter } from "../common/SaveFooter";

/** A stage that is one form, and that ends at the recipe's overview once saved. */
export function StagePage({ recipe, phase, form, save, children }) {
  const navigation = useNavigation();
  const { submit, failure } = useFormSave(form, save);
  const onPress = () => submit(() => navigation.popTo("Overview", { recipeId: recipe.id }));
  return (
    <Page
      title={PHASES[phase]}
      subtitle={recipe.name}
      footer={<SaveFooter failure={failure} buttons={[{ label: "Save", onPress }]} />}
    >
      <KitHelp recipe={recipe} phase={phase} />
      {children}
      <PhaseNotes recipeId={recipe.id} phase={phase} />
    </Page>
  );
}
