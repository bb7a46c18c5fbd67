import { memo } from "react";
import { StyleSheet, Text, View } from "react-native";
import { BeerGlass } from "../../components/BeerGlass";
import { ListRow } from "../../components/ListRow";
import { METHODS } from "../../constants/labels";
import { dotted } from "../../domain/lineText";
import { statText } from "../../domain/styleFit";
import { tones, type } from "../../theme";

export const LibraryRow = memo(function LibraryRow({ recipe, isAdded, onOpen }) {
  const { name, style, method, stats } = recipe;
  return (
    <ListRow
      thumbnail={<BeerGlass srm={stats.srm} />}
      title={name}
      subtitle={dotted(METHODS[method], style.name)}
      aside={
        <View style={styles.figures}>
          <Text style={[type.label, type.figures]}>{statText("abv", stats.abv)}</Text>
          <Text style={[type.small, type.figures]}>{`${statText("ibu", stats.ibu)} IBU`}</Text>
          {isAdded ? <Text style={[type.small, styles.added]}>Added</Text> : null}
        </View>
      }
      onPress={() => onOpen(recipe.id)}
    />
  );
});

const styles = StyleSheet.create({
  figures: { alignItems: "flex-end" },
  added: { color: tones.good.text, fontWeight: "bold" },
});
