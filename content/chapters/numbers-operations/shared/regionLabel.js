/** Returns the name that a child sees for a tap region, such as "Column B". */
export function getRegionLabel(figure, regionId) {
  return figure.regions.find(({ id }) => id === String(regionId)).label;
}
