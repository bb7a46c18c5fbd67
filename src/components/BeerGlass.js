import { memo } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { GLASS } from "../constants/glass";
import { shadeOf } from "../context/catalogue";
import { colourName } from "../domain/colour";
import { colors } from "../theme";

/** The swatch: a glass of beer in the shade for `srm`. */
export const BeerGlass = memo(function BeerGlass({ srm, size = 50 }) {
  return (
    <View accessible role="img" aria-label={`${colourName(srm)} beer`}>
      <Svg width={size} height={size} viewBox="0 0 50 50">
        <Path d={GLASS.outline} fill={GLASS.foamColour} stroke={colors.border} strokeWidth={1.2} />
        <Path d={GLASS.beer} fill={shadeOf(srm)} />
        <Path
          d={GLASS.shine}
          stroke="#FFFFFF"
          strokeOpacity={0.35}
          strokeWidth={1.6}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});
