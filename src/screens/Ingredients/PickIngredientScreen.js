import { useCallback, useMemo, useState } from "react";
import { MenuRow } from "../../components/ListRow";
import { Screen } from "../../components/Page";
import { MultiChoice } from "../../components/Pills";
import { ResultList } from "../../components/ResultList";
import { SearchBar } from "../../components/TitleBar";
import { INGREDIENT_TYPES } from "../../constants/labels";
import { builtInIngredients } from "../../context/catalogue";
import { useCustomIngredients } from "../../hooks/useRecipes";
import { perObject, pick } from "../../utils/objects";
import { rankedMatches, searchableText } from "../../utils/textSearch";
import { NoMatches } from "../common/NoMatches";
import { returnToEditor } from "../Editor/usePicks";
import { IngredientItem } from "./IngredientItem";

const tiersOf = perObject(({ name, aliases = [] }) => [
  searchableText([name]),
  searchableText(aliases),
]);

export function PickIngredientScreen({ navigation, route }) {
  const [query, setQuery] = useState("");
  const [types, setTypes] = useState(route.params.types);
  const custom = useCustomIngredients();
  const matches = useMemo(() => {
    const isOfType = ({ type }) => types.length === 0 || types.includes(type);
    return rankedMatches([...custom, ...builtInIngredients()].filter(isOfType), query, tiersOf);
  }, [custom, types, query]);
  const choose = useCallback(
    (ingredient) => returnToEditor(navigation, route, { ingredient }),
    [navigation, route],
  );
  const create = () =>
    navigation.navigate("CustomIngredient", {
      name: query.trim(),
      type: types[0],
      isForRecipe: true,
    });

  return (
    <Screen>
      <SearchBar label="Search ingredients" query={query} onChangeQuery={setQuery} />
      <MultiChoice
        inStrip
        label="Type"
        // The types that the picker opened with come first, where they are in view.
        options={{ ...pick(INGREDIENT_TYPES, route.params.types), ...INGREDIENT_TYPES }}
        values={types}
        onChange={setTypes}
      />
      <MenuRow
        icon="add"
        title="New custom ingredient"
        subtitle={query.trim() ? `Named “${query.trim()}”` : "For something that is not listed"}
        subtitleLines={1}
        onPress={create}
      />
      <ResultList
        search={matches}
        data={matches}
        renderItem={({ item }) => (
          <IngredientItem ingredient={item} note={!item.builtIn && "Custom"} onPress={choose} />
        )}
        ListEmptyComponent={
          types.length > 0 ? (
            <NoMatches
              text="It may be listed under another type."
              label="Search all types"
              onReset={() => setTypes([])}
            />
          ) : (
            <NoMatches text="You can add it as a custom ingredient." onReset={() => setQuery("")} />
          )
        }
      />
    </Screen>
  );
}
