/** Where a press landed in the pressed view. A browser reports it as a click's offset. */
export const tapPoint = ({ locationX, locationY, offsetX, offsetY }) => [
  locationX ?? offsetX,
  locationY ?? offsetY,
];
