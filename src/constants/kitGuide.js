export const KIT_STEPS = {
  recipe: "Kit",
  fermenter: "Fermenter",
  pitching: "Pitching",
  fermentation: "Fermentation",
  bottling: "Bottling",
  tasting: "Tasting",
};

/** What each screen's fields mean, for someone making a first kit. */
export const KIT_GUIDE = {
  recipe: [
    "Add your can under Fermentables, with any sugar or malt extract that it asks for, then add the yeast.",
    "Batch volume is how much beer the can's label says to make. Hot mix volume is the hot water that you dissolve it in. Efficiency matters only if you steep grain.",
    "OG and FG measure the sugar before and after fermenting. ABV is the strength, IBU the bitterness and SRM the colour. Choose a style to see how they compare.",
  ],
  mash: [
    "If your kit lists grain, put it in a bag and steep it in a pan of hot water at the step's temperature.",
    "The timer tells you when to lift the bag out. Boil the liquid for a few minutes before it joins the hot mix.",
  ],
  filter: [
    "Wet grain keeps some of its water, and this estimates how much. With no grain, skip it.",
  ],
  preBoil: ["This checks how much sugar a mash gave. A can's sugar is already made, so skip it."],
  boil: [
    "A can is already boiled and hopped. Boiling it again drives off the aroma, so skip this. Any hops to steep are listed on the Fermenter tab.",
  ],
  fermenter: [
    "Clean and sanitise everything that will touch the beer. Dissolve the can and sugar in hot water in the fermenter: that is the wort before water.",
    "Water added is the cold water that brings it up to the batch volume. Stir hard, and aim for the yeast's temperature, about 20 °C (68 °F) for most ales.",
    "Float a hydrometer in a sample and enter the number at the surface as Measured OG. You can leave it empty.",
  ],
  pitching: [
    "Pitching means adding the yeast. Choose Ale unless the packet says that it is a lager yeast, which works cold and needs twice as much.",
    "Sprinkle on at least the weight shown, fit the lid and airlock, and keep the fermenter at a steady temperature.",
  ],
  fermentation: [
    "After about a week, draw a sample and add a reading: the hydrometer's gravity and the beer's temperature.",
    "Gravity falls as the yeast eats the sugar. Bottle only when it is near the target and the same two or three days apart, or the bottles may burst.",
  ],
  bottling: [
    "Final gravity is your last reading, and beer volume is what goes into the bottles. Warm beer holds less gas, so enter the warmest it has been since it finished.",
    "Target CO₂ is the fizz: 2.4 suits most beers. Dextrose is brewing sugar, and sucrose is table sugar.",
    "Boil the priming sugar in a little water, stir it gently into the beer and bottle it. Keep the bottles at room temperature for two weeks.",
  ],
  tasting: [
    "Chill a bottle and pour it in one go, leaving the yeast behind.",
    "Give stars for how it looks, smells, tastes and feels, and overall. Note what you would change next time.",
  ],
};
