import { useNavigation } from "@react-navigation/native";
import { memo, useRef } from "react";
import { StyleSheet, Text, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { BeerGlass } from "../../components/BeerGlass";
import { IconAction } from "../../components/Buttons";
import { Icon } from "../../components/Icon";
import { ListRow } from "../../components/ListRow";
import { SmallStars } from "../../components/Stars";
import { METHODS, STATUSES } from "../../constants/labels";
import { styleOf } from "../../context/catalogue";
import { ask, reportFailure } from "../../context/messages";
import { duplicateRecipe } from "../../context/recipes";
import { batchFigures } from "../../domain/batch";
import { dotted } from "../../domain/lineText";
import { colors, tones, type } from "../../theme";
import { confirmAndDelete } from "../common/recipeActions";

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="delete" color={tones.error.text} />
  </View>
);

async function offerActions(recipe, navigation) {
  const options = { edit: "Edit", duplicate: "Duplicate", delete: "Delete" };
  const action = await ask({ title: recipe.name, options });
  if (action === "edit") navigation.navigate("Editor", { recipeId: recipe.id });
  if (action === "duplicate")
    await duplicateRecipe(recipe).catch(reportFailure("The recipe could not be copied."));
  if (action === "delete") await confirmAndDelete(recipe);
}

export const RecipeRow = memo(function RecipeRow({ recipe }) {
  const navigation = useNavigation();
  const swipeable = useRef(null);
  // A swipe made with a mouse also ends in a press.
  const isSwiping = useRef(false);

  // The row shuts again at once, so a recycled row is never found open.
  function swiped() {
    swipeable.current.close();
    confirmAndDelete(recipe);
  }

  return (
    <Swipeable
      ref={swipeable}
      renderRightActions={renderBin}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableOpen={swiped}
    >
      <ListRow
        thumbnail={<BeerGlass srm={batchFigures(recipe).srm} />}
        title={recipe.name}
        subtitle={dotted(METHODS[recipe.method], styleOf(recipe.styleId)?.name)}
        aside={
          <View style={styles.aside}>
            <Text style={type.small}>{STATUSES[recipe.status]}</Text>
            {recipe.tasting ? <SmallStars count={recipe.tasting.overall} /> : null}
          </View>
        }
        action={
          <IconAction
            icon="more-vert"
            color={colors.muted}
            label={`Actions for ${recipe.name}`}
            onPress={() => offerActions(recipe, navigation)}
          />
        }
        onPressIn={() => (isSwiping.current = false)}
        onPress={() =>
          isSwiping.current || navigation.navigate("Overview", { recipeId: recipe.id })
        }
      />
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  aside: { alignItems: "flex-end", marginRight: -12 },
  bin: {
    width: 88,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: tones.error.fill,
  },
});
