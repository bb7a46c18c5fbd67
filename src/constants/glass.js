/** A pint glass in a 50 × 50 box, for the app's swatches and its icon. */
export const GLASS = {
  beer: "M12.9 13h24.2l-3 30.6a2.6 2.6 0 0 1-2.6 2.4h-13a2.6 2.6 0 0 1-2.6-2.4z",
  outline: "M12 4h26l-3.9 39.6a2.6 2.6 0 0 1-2.6 2.4h-13a2.6 2.6 0 0 1-2.6-2.4z",
  shine: "M17.3 17.5l1.9 22",
  foamColour: "#FFF8E7",
};
